import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from '@/components/button';
import CaseCard from '@/components/case/caseCard';
import Text from '@/components/text';
import { GRID_GAP, GRID_PADDING } from '@/lib/caseGrid';
import { openLibrary } from '@/lib/navigation';
import type { CaseSummary } from '@/types/api';

export default function RecentCases({
  cases,
  gridColumnCount,
}: {
  cases: CaseSummary[];
  /** Without it, the cases are one row that scrolls sideways. */
  gridColumnCount?: number;
}) {
  const { t } = useTranslation();
  if (cases.length === 0) return null;

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between pe-2 ps-gutter">
        <Text role="heading" variant="heading" className="shrink">
          {t('home.recentCases')}
        </Text>
        <Button label={t('home.seeAll')} variant="link" onPress={openLibrary} />
      </View>
      {gridColumnCount ? (
        <View className="flex-row flex-wrap" style={{ paddingHorizontal: GRID_PADDING }}>
          {cases.map((caseSummary) => (
            <View
              key={caseSummary.id}
              style={{ width: `${100 / gridColumnCount}%`, padding: GRID_GAP / 2 }}>
              <CaseCard caseSummary={caseSummary} />
            </View>
          ))}
        </View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-3 px-gutter">
          {cases.map((caseSummary) => (
            <View key={caseSummary.id} className="w-[150px]">
              <CaseCard caseSummary={caseSummary} />
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
