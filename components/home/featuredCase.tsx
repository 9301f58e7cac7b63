import { useTranslation } from 'react-i18next';
import { Pressable, View, type DimensionValue } from 'react-native';
import Badge from '@/components/badge';
import CaseOverline from '@/components/case/caseOverline';
import CoverCaption from '@/components/case/coverCaption';
import CoverImage from '@/components/case/coverImage';
import Text from '@/components/text';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useServerMinute } from '@/hooks/useServerMinute';
import { isInReleaseWeek } from '@/lib/countdown';
import { openCase } from '@/lib/navigation';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { CaseSummary } from '@/types/api';

/** The newest case: this week's, or the latest in a week without a release. */
export default function FeaturedCase({
  caseSummary,
  minHeight,
}: {
  caseSummary: CaseSummary;
  minHeight: DimensionValue;
}) {
  const { t } = useTranslation();
  const { id, title, language, cover, access, chapterCount, readingMinutes } = caseSummary;
  const isThisWeek = isInReleaseWeek(Date.parse(caseSummary.releaseAt), useServerMinute());
  const isPremium = useIsPremium();
  const badgeLabel = t(isThisWeek ? 'home.thisWeek' : 'home.latestCase');
  const details = [
    t('case.chapterCount', { count: chapterCount }),
    t('case.readingMinutes', { count: readingMinutes }),
    access.badge === 'open' && isThisWeek && !isPremium && t('home.freeUntilFriday'),
    access.badge === 'free_preview' && t('home.startFree'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="button"
      aria-label={[badgeLabel, title, details].join('. ')}
      onPress={() => openCase(id)}
      className="justify-between overflow-hidden rounded-card active:opacity-80"
      style={{ minHeight }}>
      <CoverImage url={cover.imageUrl} />
      <View className="mb-32 p-3">
        <Badge label={badgeLabel} variant="accent" />
      </View>
      <CoverCaption className="gap-0.5 px-4 pb-2 pt-2">
        <CaseOverline caseSummary={caseSummary} />
        <Text variant="title" language={language}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {details}
        </Text>
      </CoverCaption>
    </Pressable>
  );
}
