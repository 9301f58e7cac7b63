import { SUBSCRIPTION } from '@/dev/standIns/api/accountData';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { LOCKED_CASE_FILE, UNLOCKED_CASE_FILE } from '@/dev/standIns/api/caseFileData';
import { setProfile } from '@/tests/support/profile';
import type { SubscriptionDetails } from '@/types/api';

/** Makes the account a subscriber, with full access to the older case until the period's end. */
export function setSubscription(api: ApiStandIn, changes: Partial<SubscriptionDetails> = {}) {
  const subscription = { ...SUBSCRIPTION, ...changes };
  const isPremium = ['trialing', 'active'].includes(subscription.status);
  const premiumUntil = isPremium ? subscription.currentPeriodEnd : null;
  const access = { badge: 'premium', hasFullAccess: true, fullAccessUntil: premiumUntil } as const;
  setProfile(api, { premiumUntil, subscription });
  api.setHandler('GET /casefiles/{case_id}', () =>
    isPremium ? { ...UNLOCKED_CASE_FILE, access } : LOCKED_CASE_FILE
  );
  return { premiumUntil, subscription };
}

export function createSubscriberApi(changes?: Partial<SubscriptionDetails>): ApiStandIn {
  const api = new ApiStandIn();
  setSubscription(api, changes);
  return api;
}

export function acceptReceipts(api: ApiStandIn): void {
  api.setHandler('POST /subscriptions/receipt', () => setSubscription(api));
}
