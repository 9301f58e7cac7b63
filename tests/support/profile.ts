import { PROFILE } from '@/dev/standIns/api/accountData';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import type { Profile } from '@/types/api';

export function setProfile(api: ApiStandIn, changes: Partial<Profile>): void {
  api.setHandler('GET /me', () => ({ ...PROFILE, ...changes }));
}

export function createApiWithProfile(changes: Partial<Profile>): ApiStandIn {
  const api = new ApiStandIn();
  setProfile(api, changes);
  return api;
}
