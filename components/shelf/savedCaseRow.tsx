import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CoverImage from '@/components/case/coverImage';
import ProgressBar from '@/components/progressBar';
import ShelfRow from '@/components/shelf/shelfRow';
import Text from '@/components/text';
import { useProgress } from '@/hooks/useProgress';
import { openCase } from '@/lib/navigation';
import { getPercentRead } from '@/lib/readingPosition';
import type { CaseSummary } from '@/types/api';

export default function SavedCaseRow({
  caseSummary,
  onRemove,
}: {
  caseSummary: CaseSummary;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const { id, title, language, cover, location, year, chapterCount, readingMinutes } = caseSummary;
  const progress = useProgress(id);
  const percentRead = progress ? getPercentRead(progress, chapterCount) : 0;
  const status = progress
    ? t('shelf.cases.progress', {
        number: progress.chapterIndex + 1,
        percent: percentRead,
      })
    : t('shelf.cases.unread', { count: readingMinutes });

  return (
    <ShelfRow
      label={t('shelf.cases.label', { title, status })}
      removeLabel={t('shelf.cases.remove', { title })}
      onOpen={() => openCase(id)}
      onRemove={onRemove}>
      <View className="flex-row gap-3.5">
        <View className="h-[108px] w-[72px] overflow-hidden rounded-lg bg-background">
          <CoverImage url={cover.thumbnailUrl} />
        </View>
        <View className="flex-1 justify-between gap-2 py-1">
          <View className="gap-1 pe-8">
            <Text variant="cardTitle" language={language} numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {t('case.setting', { location, year })}
            </Text>
          </View>
          <View className="gap-1.5">
            <Text variant="caption" color="textBody">
              {status}
            </Text>
            {progress && <ProgressBar fraction={percentRead / 100} />}
          </View>
        </View>
      </View>
    </ShelfRow>
  );
}
