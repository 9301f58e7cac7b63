import { NEXT_RELEASE_AT } from '@/dev/standIns/api/caseData';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import type { Profile, SignInResult } from '@/types/api';

export const PROFILE: Profile = {
  ...DEFAULT_PREFERENCES,
  id: 'user-1',
  email: 'reader@example.com',
  premiumUntil: null,
  trialUsed: false,
  subscription: null,
  weeklyUnlock: { isAvailable: true, nextAvailableAt: NEXT_RELEASE_AT, caseId: null },
};

export const SIGN_IN_RESULT: SignInResult = {
  token: 'token-1',
  userId: PROFILE.id,
  isNewAccount: false,
};
