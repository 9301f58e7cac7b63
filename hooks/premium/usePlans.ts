import { useQuery } from '@tanstack/react-query';
import { useProfile } from '@/hooks/useProfile';
import type { Billing } from '@/types/billing';

/** The store's plans. The trial is available only if the account has not had one either. */
export function usePlans(billing: Billing) {
  const isTrialUsed = useProfile().data?.trialUsed ?? false;
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    // A price from an earlier visit must never be shown.
    persister: undefined,
    gcTime: 0,
    select: (plans) =>
      plans.map((plan) => ({ ...plan, isTrialAvailable: plan.isTrialAvailable && !isTrialUsed })),
  });
}
