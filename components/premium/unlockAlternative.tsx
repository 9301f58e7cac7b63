import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import WeeklyUnlockOffer from '@/components/gate/weeklyUnlockOffer';
import Text from '@/components/text';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';
import type { CaseSummary } from '@/types/api';

/** Offers the weekly unlock for the case that led to the Paywall, while it is unused. */
export default function UnlockAlternative({ caseSummary }: { caseSummary: CaseSummary }) {
  const { t } = useTranslation();
  if (!useWeeklyUnlock()?.isAvailable) return null;
  return (
    <View className="gap-3 pt-4">
      <View className="flex-row items-center gap-3">
        <View className="h-px min-w-4 flex-1 bg-border" />
        <Text variant="caption" className="shrink text-center">
          {t('premium.unlockAlternative', { title: caseSummary.title })}
        </Text>
        <View className="h-px min-w-4 flex-1 bg-border" />
      </View>
      <WeeklyUnlockOffer caseSummary={caseSummary} variant="outline" />
    </View>
  );
}
