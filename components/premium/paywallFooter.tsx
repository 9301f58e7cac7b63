import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LegalLinks from '@/components/about/legalLinks';
import FooterAction from '@/components/footerAction';
import type { Checkout } from '@/hooks/premium/useCheckout';

/** Restore purchases, which needs `checkout`, and the links to the server's legal pages. */
export default function PaywallFooter({ checkout }: { checkout?: Checkout }) {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 flex-row flex-wrap justify-center pt-1">
      {checkout && (
        <FooterAction
          role="button"
          label={t(checkout.runningAction === 'restore' ? 'premium.restoring' : 'premium.restore')}
          disabled={checkout.runningAction !== undefined}
          onPress={checkout.restorePurchases}
        />
      )}
      <LegalLinks />
    </View>
  );
}
