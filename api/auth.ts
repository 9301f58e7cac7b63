import type { ApiClient } from '@/api/client';
import type { Language } from '@/lib/languages';
import type { PlatformSignInRequest } from '@/types/api';

export function requestEmailCode(api: ApiClient, email: string, language: Language) {
  return api.post('/auth/email/request', { body: { email, language } });
}

export function verifyEmailCode(api: ApiClient, email: string, code: string) {
  return api.post('/auth/email/verify', { body: { email, code } });
}

export function createNonce(api: ApiClient) {
  return api.post('/auth/nonce', {});
}

export function verifyPlatformCredential(api: ApiClient, request: PlatformSignInRequest) {
  return api.post('/auth/platform', { body: request });
}

export function revokeToken(api: ApiClient) {
  return api.post('/auth/sign-out', {});
}
