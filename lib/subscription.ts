import { millisecondsInDay, monthsInYear } from 'date-fns/constants';
import type { Profile, SubscriptionDetails } from '@/types/api';
import type { BillingPlan } from '@/types/billing';

const RENEWAL_ALLOWANCE_MS = 3 * millisecondsInDay;

/** How much less a year costs on the yearly plan, rounded down. Zero unless it costs less. */
export function getYearlySavingPercent(plans: BillingPlan[]): number {
  const yearlyPrice = plans.find(({ id }) => id === 'yearly')?.price;
  const monthlyPrice = plans.find(({ id }) => id === 'monthly')?.price;
  if (!yearlyPrice || !monthlyPrice) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (monthlyPrice * monthsInYear)));
}

/**
 * Whether a profile, which may be a cached one, has Premium at `now`. A subscription that was due
 * to renew counts for 3 more days, because an offline device cannot learn of the renewal.
 */
export function hasPremium({ premiumUntil, subscription }: Profile, now: number): boolean {
  if (!premiumUntil) return false;
  const isRenewing = subscription?.willRenew && !subscription.hasPaymentProblem;
  return now < Date.parse(premiumUntil) + (isRenewing ? RENEWAL_ALLOWANCE_MS : 0);
}

/** What happens, or happened, at `currentPeriodEnd`. Null if that date is not when access ended. */
export function getPeriodEndKind({ status, willRenew, hasPaymentProblem }: SubscriptionDetails) {
  if (status === 'canceled') return null;
  if (status === 'expired' || status === 'past_due') return 'ended';
  if (!willRenew || hasPaymentProblem) return 'ends';
  return status === 'trialing' ? 'firstPayment' : 'renews';
}
