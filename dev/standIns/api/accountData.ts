import { NEXT_RELEASE_AT } from '@/dev/standIns/api/caseData';
import { DEFAULT_PREFERENCES } from '@/lib/preferences';
import type { Profile, SignInResult, SubscriptionDetails } from '@/types/api';

export const PROFILE: Profile = {
  ...DEFAULT_PREFERENCES,
  id: 'user-1',
  email: 'reader@example.com',
  premiumUntil: null,
  trialUsed: false,
  subscription: null,
  weeklyUnlock: { isAvailable: true, nextAvailableAt: NEXT_RELEASE_AT, caseId: null },
};

export const SUBSCRIPTION: SubscriptionDetails = {
  store: 'app_store',
  productId: 'premium_yearly',
  plan: 'yearly',
  status: 'active',
  currentPeriodEnd: '2027-06-15T12:00:00.000Z',
  willRenew: true,
  hasPaymentProblem: false,
};

export const SIGN_IN_RESULT: SignInResult = {
  token: 'token-1',
  userId: PROFILE.id,
  isNewAccount: false,
};
