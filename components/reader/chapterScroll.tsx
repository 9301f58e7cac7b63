import { Pressable, ScrollView, View, type NativeScrollEvent } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ChapterBlock from '@/components/reader/chapterBlock';
import ChapterFooter from '@/components/reader/chapterFooter';
import ChapterHeading from '@/components/reader/chapterHeading';
import ClosingSection from '@/components/reader/closingSection';
import PageColumn from '@/components/reader/pageColumn';
import RichTextProvider from '@/components/reader/richTextProvider';
import TitleSection from '@/components/reader/titleSection';
import { useScrollLayout } from '@/hooks/reader/useScrollLayout';
import { useScrollPosition } from '@/hooks/reader/useScrollPosition';
import { getWritingDirection } from '@/lib/languages';
import { GUTTER } from '@/lib/layout';
import type { PageStyle } from '@/lib/pageStyle';
import { BOTTOM_BAR_HEIGHT, TOP_BAR_HEIGHT } from '@/lib/readerLayout';
import type { CaseDetail, Chapter } from '@/types/api';
import type { PositionController, ReaderAction } from '@/types/reader';

const SCROLL_EVENT_INTERVAL_MS = 32;

/** One chapter as a vertical scroll. Mount it with `chapter.id` as its key. */
export default function ChapterScroll({
  caseDetail,
  chapter,
  pageStyle,
  position,
  titleActions,
  onTap,
  onScroll,
}: {
  caseDetail: CaseDetail;
  chapter: Chapter;
  pageStyle: PageStyle;
  position: PositionController;
  titleActions: ReaderAction[];
  onTap: () => void;
  onScroll: (event: NativeScrollEvent, readerDistance: number) => void;
}) {
  const insets = useSafeAreaInsets();
  const { layout, onViewportLayout, onHeaderLayout, onBlockLayout, onContentSizeChange } =
    useScrollLayout(chapter.body.length);
  const { scrollViewRef, visibleBlocks, trackScroll } = useScrollPosition(
    chapter,
    layout,
    position
  );
  const isTitleInView = useDerivedValue(() => visibleBlocks.get().firstIndex === 0);
  const hasTitleSection = chapter.index === 0;
  const nextChapter = caseDetail.chapters[chapter.index + 1];

  return (
    <ScrollView
      ref={scrollViewRef}
      focusable
      testID="chapter-scroll"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent, trackScroll(nativeEvent))}
      onLayout={onViewportLayout}
      onContentSizeChange={onContentSizeChange}
      // Hidden until it is measured, so that a resumed chapter does not show its start first.
      style={{ opacity: layout ? 1 : 0 }}>
      <Pressable testID="chapter-page" accessible={false} focusable={false} onPress={onTap}>
        <View
          testID="chapter-header"
          onLayout={onHeaderLayout}
          style={{ paddingTop: insets.top + (hasTitleSection ? 0 : TOP_BAR_HEIGHT + GUTTER) }}>
          {hasTitleSection && (
            <TitleSection
              caseDetail={caseDetail}
              actions={titleActions}
              backgroundColor={pageStyle.colors.background}
              isInView={isTitleInView}
            />
          )}
          <PageColumn>
            <ChapterHeading chapter={chapter} isTranslationMissing={caseDetail.isFallback} />
          </PageColumn>
        </View>
        <RichTextProvider pageStyle={pageStyle}>
          <PageColumn style={{ direction: getWritingDirection(chapter.language) }}>
            {chapter.body.map((_, blockIndex) => (
              // Spacing is padding, so that the measured heights add up to each block's top.
              <View
                key={blockIndex}
                testID="chapter-block"
                onLayout={(event) => onBlockLayout(blockIndex, event)}
                style={{ paddingBottom: pageStyle.blockSpacing }}>
                <ChapterBlock
                  chapter={chapter}
                  blockIndex={blockIndex}
                  pageStyle={pageStyle}
                  visibleBlocks={visibleBlocks}
                />
              </View>
            ))}
          </PageColumn>
        </RichTextProvider>
        <PageColumn style={{ paddingBottom: insets.bottom + BOTTOM_BAR_HEIGHT + 2 * GUTTER }}>
          {nextChapter ? (
            <ChapterFooter
              nextChapter={nextChapter}
              language={caseDetail.language}
              onContinue={() => position.jumpTo({ chapterIndex: nextChapter.index, offset: 0 })}
            />
          ) : (
            <ClosingSection caseDetail={caseDetail} />
          )}
        </PageColumn>
      </Pressable>
    </ScrollView>
  );
}
