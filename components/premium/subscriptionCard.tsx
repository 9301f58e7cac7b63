import { lightFormat } from 'date-fns/lightFormat';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPartialDate } from '@/lib/partialDate';
import { getPeriodEndKind } from '@/lib/subscription';
import type { SubscriptionDetails } from '@/types/api';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      className="flex-row flex-wrap justify-between gap-x-4 border-t border-border py-3.5">
      <Text color="textMuted">{label}</Text>
      <Text>{value}</Text>
    </View>
  );
}

export default function SubscriptionCard({ subscription }: { subscription: SubscriptionDetails }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { plan, status, store, currentPeriodEnd } = subscription;
  const periodEndKind = getPeriodEndKind(subscription);
  const localEndDate = lightFormat(new Date(currentPeriodEnd), 'yyyy-MM-dd');

  return (
    <View className="rounded-card bg-surface px-4">
      <View className="flex-row items-center gap-4 py-5">
        <View className="size-14 items-center justify-center rounded-full bg-chrome">
          <Icon icon={Crown} size={26} color="accent" />
        </View>
        <View className="flex-1 items-start">
          <Text variant="overline">{t('premium.name')}</Text>
          <Text role="heading" variant="heading">
            {t(`subscription.plans.${plan}`)}
          </Text>
        </View>
      </View>
      <DetailRow label={t('subscription.status')} value={t(`subscription.statuses.${status}`)} />
      {periodEndKind && (
        <DetailRow
          label={t(`subscription.periodEnd.${periodEndKind}`)}
          value={formatPartialDate(localEndDate, language)}
        />
      )}
      <DetailRow label={t('subscription.store')} value={t(`subscription.stores.${store}`)} />
    </View>
  );
}
