import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import WeeklyUnlockOffer from '@/components/gate/weeklyUnlockOffer';
import LabeledDivider from '@/components/labeledDivider';
import { useWeeklyUnlock } from '@/hooks/useWeeklyUnlock';
import type { CaseSummary } from '@/types/api';

/** Offers the weekly unlock for the case that led to the Paywall, while it is unused. */
export default function UnlockAlternative({ caseSummary }: { caseSummary: CaseSummary }) {
  const { t } = useTranslation();
  if (!useWeeklyUnlock()?.isAvailable) return null;
  return (
    <View className="gap-3 pt-3">
      <LabeledDivider label={t('premium.unlockAlternative', { title: caseSummary.title })} />
      <WeeklyUnlockOffer caseSummary={caseSummary} variant="outline" />
    </View>
  );
}
