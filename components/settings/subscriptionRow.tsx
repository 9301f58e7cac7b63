import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import SettingsRow from '@/components/settings/settingsRow';
import { useProfile } from '@/hooks/useProfile';
import { openPaywall } from '@/lib/navigation';

/** Opens the Subscription screen, or the Paywall for a reader who has never subscribed. */
export default function SubscriptionRow() {
  const { t } = useTranslation();
  const subscription = useProfile().data?.subscription;

  function getDescription(): string {
    if (!subscription) return t('subscription.invitation');
    if (subscription.hasPaymentProblem) return t('premium.notices.paymentProblem.title');
    return t(`subscription.statuses.${subscription.status}`);
  }

  return (
    <SettingsRow
      icon={Crown}
      label={t('subscription.title')}
      description={getDescription()}
      onPress={() => (subscription ? router.navigate('/subscription') : openPaywall())}
    />
  );
}
