import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CoverImage from '@/components/case/coverImage';
import ShelfRow from '@/components/shelf/shelfRow';
import Text from '@/components/text';
import { getWritingDirection } from '@/lib/languages';
import { openHighlight } from '@/lib/navigation';
import type { CaseSummary, Highlight } from '@/types/api';

export default function HighlightRow({
  highlight,
  caseSummary: { title, language, cover },
  onRemove,
}: {
  highlight: Highlight;
  caseSummary: CaseSummary;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const { quote } = highlight;
  const number = highlight.chapterIndex + 1;

  return (
    <ShelfRow
      label={t('shelf.highlights.label', { quote, title, number })}
      removeLabel={t('shelf.highlights.remove', { title, number })}
      onOpen={() => openHighlight(highlight)}
      onRemove={onRemove}>
      <View className="flex-row items-center gap-3 pe-8">
        <View className="size-10 overflow-hidden rounded-md bg-background">
          <CoverImage url={cover.thumbnailUrl} contentPosition="center" />
        </View>
        <View className="flex-1">
          <Text variant="cardTitle" language={language} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{t('common.chapterNumber', { number })}</Text>
        </View>
      </View>
      <View
        className="mb-1 mt-3 flex-row gap-3"
        style={{ direction: getWritingDirection(highlight.language) }}>
        <View className="w-0.5 rounded-full bg-note" />
        <Text variant="prose" language={highlight.language} numberOfLines={5} className="flex-1">
          {quote}
        </Text>
      </View>
    </ShelfRow>
  );
}
