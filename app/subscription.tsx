import { useTranslation } from 'react-i18next';
import Header from '@/components/header';
import SubscriptionBody from '@/components/premium/subscriptionBody';
import Screen from '@/components/screen';

export default function SubscriptionScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('subscription.title')} />
      <SubscriptionBody />
    </Screen>
  );
}
