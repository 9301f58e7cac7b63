import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import ChapterBlock from '@/components/reader/chapterBlock';
import ChapterHeading from '@/components/reader/chapterHeading';
import Text from '@/components/text';
import { getWritingDirection } from '@/lib/languages';
import type { PageStyle } from '@/lib/pageStyle';
import { EMPTY_BLOCK_RANGE } from '@/lib/scrollPosition';
import type { TextPage } from '@/lib/spread/pages';

/** A split block is rendered whole on each of its pages, and clipped to that page's lines. */
export default function TextPageBody({
  page: { chapter, fragments, number, textPageCount },
  pageStyle,
  isTranslationMissing,
  isInView,
}: {
  page: TextPage;
  pageStyle: PageStyle;
  isTranslationMissing: boolean;
  isInView: boolean;
}) {
  const { t } = useTranslation();
  const lastIndex = chapter.body.length - 1;
  const visibleBlocks = useDerivedValue(() =>
    isInView ? { firstIndex: 0, lastIndex } : EMPTY_BLOCK_RANGE
  );
  const direction = getWritingDirection(chapter.language);

  return (
    <View testID="text-page" className="flex-1">
      {number === 1 && (
        <ChapterHeading chapter={chapter} isTranslationMissing={isTranslationMissing} />
      )}
      {fragments.map(({ blockIndex, clipTop, height, pageTop, scale }) => (
        <View
          key={blockIndex}
          testID={`fragment-${blockIndex}`}
          // A screen reader has read the whole block on the page where it starts.
          aria-hidden={clipTop > 0}
          className="absolute w-full overflow-hidden"
          style={{ top: pageTop, height, transform: [{ scale }], transformOrigin: 'top' }}>
          {/* Absolute, so that the clip's height does not limit the height of the text. */}
          <View className="absolute w-full" style={{ top: -clipTop, direction }}>
            <ChapterBlock
              chapter={chapter}
              blockIndex={blockIndex}
              pageStyle={pageStyle}
              visibleBlocks={visibleBlocks}
            />
          </View>
        </View>
      ))}
      <View className="absolute top-full w-full pt-10">
        <Text
          variant="caption"
          aria-label={t('spread.pageLabel', { number, total: textPageCount })}
          className="text-center">
          {t('spread.pageNumber', { number, total: textPageCount })}
        </Text>
      </View>
    </View>
  );
}
