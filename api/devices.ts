import type { ApiClient } from '@/api/client';
import type { DeviceRegistration } from '@/types/api';

export function registerDevice(api: ApiClient, registration: DeviceRegistration) {
  return api.put('/devices', { body: registration });
}

export function unregisterDevice(api: ApiClient, token: string) {
  return api.delete('/devices/{token}', { path: { token } });
}
