import { queryOptions, skipToken } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { Preferences } from '@/types/api';

export function fetchProfile(api: ApiClient, signal?: AbortSignal) {
  return api.get('/me', { signal });
}

export function updateProfile(api: ApiClient, changes: Partial<Preferences>) {
  return api.patch('/me', { body: changes });
}

export function deleteProfile(api: ApiClient) {
  return api.delete('/me', {});
}

export function createProfileQuery(api: ApiClient, userId: string | null) {
  return queryOptions({
    queryKey: ['profile', userId],
    queryFn: userId ? ({ signal }) => fetchProfile(api, signal) : skipToken,
  });
}
