import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ChapterPlaceholder from '@/components/reader/chapterPlaceholder';
import ChapterScroll from '@/components/reader/chapterScroll';
import ReaderChrome from '@/components/reader/readerChrome';
import TitleSkeleton from '@/components/reader/titleSkeleton';
import { useTextSelection } from '@/hooks/highlights/useTextSelection';
import { usePageStyle } from '@/hooks/reader/usePageStyle';
import { useReadableChapter } from '@/hooks/reader/useReadableChapter';
import { useReaderBars } from '@/hooks/reader/useReaderBars';
import { BOTTOM_BAR_HEIGHT, TOP_BAR_HEIGHT } from '@/lib/readerLayout';
import { TextMarksContext } from '@/providers/highlighting';
import type { ReaderLayoutProps } from '@/types/reader';

/** The phone layout: one scrolling chapter under two bars. Mount it with the chapter's id as key. */
export default function ScrollReader(layoutProps: ReaderLayoutProps) {
  const { caseDetail, chapterSummary, position, titleActions } = layoutProps;
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle(caseDetail.language);
  const { chapter, isLocked, hasFailed, retry } = useReadableChapter(chapterSummary);
  // Without text there is no page to tap, so hidden bars could not be brought back.
  const isPinned = isLocked || hasFailed;
  const hasCover = chapterSummary.index === 0 && !isPinned;
  const bars = useReaderBars({ hasCover, isPinned });
  const textSelection = useTextSelection(chapter, bars.toggleBars);

  return (
    <ReaderChrome
      {...layoutProps}
      hasChapter={!!chapter}
      bars={bars}
      textSelection={textSelection}
      backgroundColor={pageStyle.colors.background}>
      {chapter ? (
        <TextMarksContext value={textSelection.marks}>
          <ChapterScroll
            caseDetail={caseDetail}
            chapter={chapter}
            pageStyle={pageStyle}
            position={position}
            titleActions={titleActions}
            onTap={bars.toggleBars}
            onScroll={bars.handleScroll}
          />
        </TextMarksContext>
      ) : (
        <View
          className="flex-1"
          style={{
            paddingTop: insets.top + TOP_BAR_HEIGHT,
            paddingBottom: hasCover ? 0 : insets.bottom + BOTTOM_BAR_HEIGHT,
          }}>
          {hasCover ? (
            <TitleSkeleton />
          ) : (
            <ChapterPlaceholder isLocked={isLocked} hasFailed={hasFailed} onRetry={retry} />
          )}
        </View>
      )}
    </ReaderChrome>
  );
}
