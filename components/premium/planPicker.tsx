import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import PlanOption from '@/components/premium/planOption';
import PremiumNotice from '@/components/premium/premiumNotice';
import Skeleton from '@/components/skeleton';
import Text from '@/components/text';
import type { Checkout } from '@/hooks/premium/useCheckout';
import { usePlans } from '@/hooks/premium/usePlans';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useProfile } from '@/hooks/useProfile';
import { getYearlySavingPercent } from '@/lib/subscription';
import type { SubscriptionPlan } from '@/types/api';
import type { Billing } from '@/types/billing';

/** The plans, the purchase button and the terms of the selected plan. */
export default function PlanPicker({
  billing,
  checkout,
}: {
  billing: Billing;
  checkout: Checkout;
}) {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const profileQuery = useProfile();
  const plansQuery = usePlans(billing);
  const [selectedPlanId, setSelectedPlanId] = useState<SubscriptionPlan>('yearly');
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];

  function refetchQueries() {
    void plansQuery.refetch();
    if (isSignedIn) void profileQuery.refetch();
  }

  // Without the profile, a subscriber could be offered a second purchase or trial.
  if (!selectedPlan || (isSignedIn && !profileQuery.data)) {
    if (plansQuery.isFetching || profileQuery.isLoading) return <PlanPickerSkeleton />;
    return (
      <View className="gap-3">
        <PremiumNotice name="plansFailed" />
        <Button label={t('common.retry')} variant="outline" onPress={refetchQueries} />
      </View>
    );
  }

  const offer = selectedPlan.isTrialAvailable ? 'trial' : 'paid';
  return (
    <View className="gap-2.5">
      <View role="radiogroup" aria-label={t('premium.plansLabel')} className="gap-2.5">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={plan.id === 'yearly' ? getYearlySavingPercent(plans) : 0}
            isSelected={plan === selectedPlan}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </View>
      {checkout.notice && <PremiumNotice name={checkout.notice} />}
      <Button
        label={isSignedIn ? t(`premium.purchase.${offer}`) : t('premium.purchase.guest')}
        isBusy={checkout.runningAction === 'purchase'}
        isDisabled={checkout.runningAction === 'restore'}
        className="mt-2"
        onPress={() => checkout.purchasePlan(selectedPlan)}
      />
      <Text variant="caption" className="text-center">
        {t(`premium.plans.${selectedPlan.id}.terms.${offer}`, {
          price: selectedPlan.localizedPrice,
        })}
      </Text>
    </View>
  );
}

function PlanPickerSkeleton() {
  return (
    <Skeleton className="gap-2.5 pb-[46px]">
      <View className="h-16 rounded-card bg-surface" />
      <View className="h-16 rounded-card bg-surface" />
      <View className="mt-2 h-[52px] rounded-card bg-surface" />
    </Skeleton>
  );
}
