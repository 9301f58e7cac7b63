import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '@/components/button';
import EmptyState from '@/components/emptyState';
import ErrorState from '@/components/errorState';
import ManageSubscriptionButton from '@/components/premium/manageSubscriptionButton';
import PremiumNotice from '@/components/premium/premiumNotice';
import SubscriptionCard from '@/components/premium/subscriptionCard';
import Skeleton from '@/components/skeleton';
import Text from '@/components/text';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import { useProfile } from '@/hooks/useProfile';
import { CONTENT_COLUMN_STYLE, GUTTER } from '@/lib/layout';
import { openPaywall } from '@/lib/navigation';

export default function SubscriptionBody() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  const { data: profile, isError, refetch } = useProfile();

  if (isSignedIn && !profile) {
    if (isError) return <ErrorState onRetry={refetch} />;
    return (
      <Skeleton>
        <View className="px-gutter pt-2" style={CONTENT_COLUMN_STYLE}>
          <View className="h-64 rounded-card bg-surface" />
        </View>
      </Skeleton>
    );
  }

  const plansButton = <Button label={t('subscription.seePlans')} onPress={() => openPaywall()} />;
  const subscription = profile?.subscription;
  if (!subscription) {
    return (
      <EmptyState
        icon={Crown}
        title={t('subscription.none.title')}
        message={t('subscription.none.message')}>
        {plansButton}
      </EmptyState>
    );
  }

  const hasEnded = subscription.status === 'expired' || subscription.status === 'canceled';
  return (
    <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}>
      <View className="gap-3 px-gutter pt-2" style={CONTENT_COLUMN_STYLE}>
        <SubscriptionCard subscription={subscription} />
        {subscription.hasPaymentProblem && <PremiumNotice name="paymentProblem" />}
        {hasEnded && plansButton}
        <ManageSubscriptionButton
          subscription={subscription}
          variant={subscription.hasPaymentProblem ? 'primary' : 'outline'}
        />
        <Text variant="caption" className="text-center">
          {t(hasEnded ? 'subscription.endedNote' : 'subscription.manageNote')}
        </Text>
      </View>
    </ScrollView>
  );
}
