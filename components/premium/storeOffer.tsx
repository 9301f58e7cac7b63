import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import PaywallFooter from '@/components/premium/paywallFooter';
import PlanPicker from '@/components/premium/planPicker';
import PremiumNotice from '@/components/premium/premiumNotice';
import { useCheckout } from '@/hooks/premium/useCheckout';
import type { Billing } from '@/types/billing';

/** The Paywall in a build that has a store. `children` are shown above the footer. */
export default function StoreOffer({
  billing,
  children,
}: {
  billing: Billing;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const checkout = useCheckout(billing);
  return (
    <>
      {/* The plans are hidden so that a reader who has paid does not pay again. */}
      {checkout.notice === 'unsent' ? (
        <View className="gap-3">
          <PremiumNotice name="unsent" />
          <Button label={t('common.retry')} variant="outline" onPress={checkout.resendReceipts} />
        </View>
      ) : (
        <PlanPicker billing={billing} checkout={checkout} />
      )}
      {children}
      <PaywallFooter checkout={checkout} />
    </>
  );
}
