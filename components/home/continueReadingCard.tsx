import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import CoverImage from '@/components/case/coverImage';
import Icon from '@/components/icon';
import ProgressBar from '@/components/progressBar';
import Text from '@/components/text';
import { useUnfinishedProgress } from '@/hooks/useProgress';
import { openCase } from '@/lib/navigation';
import { getPercentRead } from '@/lib/readingPosition';
import type { CaseSummary } from '@/types/api';

export default function ContinueReadingCard({ cases }: { cases: CaseSummary[] }) {
  const { t } = useTranslation();
  const progress = useUnfinishedProgress(cases);
  const caseSummary = cases.find(({ id }) => id === progress?.caseId);
  if (!progress || !caseSummary) return null;

  const { id, title, language, cover, chapterCount } = caseSummary;
  const percentRead = getPercentRead(progress, chapterCount);
  const heading = t('home.continueReading');
  const chapter = t('common.chapterNumber', { number: progress.chapterIndex + 1 });

  return (
    <Pressable
      role="button"
      aria-label={[heading, title, chapter, t('case.percentRead', { value: percentRead })].join(
        '. '
      )}
      onPress={() => openCase(id)}
      className="flex-row items-center gap-3 rounded-card bg-surface p-2.5 active:opacity-70">
      <View className="h-16 w-12 overflow-hidden rounded-md bg-background">
        <CoverImage url={cover.thumbnailUrl} />
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="caption">{heading}</Text>
        <Text variant="cardTitle" language={language} numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text variant="caption">{chapter}</Text>
          <ProgressBar fraction={percentRead / 100} className="flex-1" />
          <Text variant="caption">{t('common.percent', { value: percentRead })}</Text>
        </View>
      </View>
      <Icon icon={ChevronRight} size={20} color="textMuted" isDirectional />
    </Pressable>
  );
}
