import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AccessBadge from '@/components/case/accessBadge';
import CoverCaption from '@/components/case/coverCaption';
import CoverImage from '@/components/case/coverImage';
import ProgressBar from '@/components/progressBar';
import Text from '@/components/text';
import { useProgress } from '@/hooks/useProgress';
import { COVER_ASPECT_RATIO } from '@/lib/layout';
import { openCase } from '@/lib/navigation';
import { getPercentRead } from '@/lib/readingPosition';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import type { CaseSummary } from '@/types/api';

export default function CaseCard({ caseSummary }: { caseSummary: CaseSummary }) {
  const { t } = useTranslation();
  const { id, title, language, location, year, cover, access, chapterCount } = caseSummary;
  const progress = useProgress(id);
  const percentRead = progress ? getPercentRead(progress, chapterCount) : null;
  const setting = t('case.setting', { location, year });
  const labelParts = [title, setting, t(`case.badges.${access.badge}`)];
  if (percentRead !== null) {
    labelParts.push(t('case.percentRead', { value: percentRead }));
  }

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join('. ')}
      onPress={() => openCase(id)}
      className="overflow-hidden rounded-cover border border-border bg-background active:opacity-70">
      <View className="justify-between" style={{ aspectRatio: COVER_ASPECT_RATIO }}>
        <CoverImage url={cover.thumbnailUrl} />
        <View className="z-10 p-2.5">
          <AccessBadge access={access} />
        </View>
        <CoverCaption className="gap-0.5 p-3">
          <Text
            variant="cardTitle"
            language={language}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {setting}
          </Text>
          {percentRead !== null && <ProgressBar fraction={percentRead / 100} className="mt-1.5" />}
        </CoverCaption>
      </View>
    </Pressable>
  );
}
