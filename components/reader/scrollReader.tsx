import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SelectionBar from '@/components/highlights/selectionBar';
import ChapterPlaceholder from '@/components/reader/chapterPlaceholder';
import ChapterScroll from '@/components/reader/chapterScroll';
import FadingOverlay from '@/components/reader/fadingOverlay';
import ReaderBottomBar from '@/components/reader/readerBottomBar';
import ReaderTopBar from '@/components/reader/readerTopBar';
import SeekBar from '@/components/reader/seekBar';
import Screen from '@/components/screen';
import Text from '@/components/text';
import { useTextSelection } from '@/hooks/highlights/useTextSelection';
import { usePageStyle } from '@/hooks/reader/usePageStyle';
import { useReaderBars } from '@/hooks/reader/useReaderBars';
import { useReadableChapter } from '@/hooks/reader/useReadableChapter';
import type { PositionController } from '@/hooks/reader/useReadingPosition';
import { BOTTOM_BAR_HEIGHT, TOP_BAR_HEIGHT } from '@/lib/readerLayout';
import { TextMarksContext } from '@/providers/highlighting';
import type { CaseDetail, ChapterSummary } from '@/types/api';
import type { ReaderAction } from '@/types/reader';

/** The phone layout: one scrolling chapter under two bars. Mount it with the chapter's id as key. */
export default function ScrollReader({
  caseDetail,
  chapterSummary,
  position,
  titleActions,
  topBarActions,
  barActions,
  prompt,
}: {
  caseDetail: CaseDetail;
  chapterSummary: ChapterSummary;
  position: PositionController;
  titleActions: ReaderAction[];
  topBarActions: ReaderAction[];
  barActions: ReaderAction[];
  /** Floats above the bottom bar. */
  prompt: ReactNode;
}) {
  const { t } = useTranslation();
  const { index: chapterIndex, readingMinutes } = chapterSummary;
  const chapterCount = caseDetail.chapters.length;
  const insets = useSafeAreaInsets();
  const pageStyle = usePageStyle(caseDetail.language);
  const { chapter, isLocked, hasFailed, retry } = useReadableChapter(chapterSummary);
  const bars = useReaderBars(chapterIndex === 0 && !!chapter);
  const { marks, selection, selectSentenceAt } = useTextSelection(chapter, bars.toggleBars);
  const backgroundColor = pageStyle.colors.background;
  const selectAction: ReaderAction = {
    icon: Highlighter,
    label: t('highlights.select'),
    onPress: () => selectSentenceAt(position.getOffset()),
  };

  return (
    <Screen backgroundColor={backgroundColor}>
      <View className="flex-1">
        <View pointerEvents="box-none" className="absolute inset-x-0 top-0 z-10">
          {/* Keeps the text from scrolling under the status bar while the top bar is hidden. */}
          <View className="absolute w-full" style={{ height: insets.top, backgroundColor }} />
          <FadingOverlay isShown={bars.isTopBarShown && !selection}>
            <ReaderTopBar
              caseDetail={caseDetail}
              chapterSummary={chapterSummary}
              actions={topBarActions}
              isOverCover={bars.isOverCover}
            />
          </FadingOverlay>
        </View>
        {chapter ? (
          <TextMarksContext value={marks}>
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
              paddingBottom: insets.bottom + BOTTOM_BAR_HEIGHT,
            }}>
            <ChapterPlaceholder isLocked={isLocked} hasFailed={hasFailed} onRetry={retry} />
          </View>
        )}
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
          <FadingOverlay isShown={bars.isTopBarShown && !selection}>{prompt}</FadingOverlay>
          <FadingOverlay isShown={bars.isBottomBarShown && !selection}>
            <ReaderBottomBar
              chapterIndex={chapterIndex}
              chapterCount={chapterCount}
              actions={chapter ? [...barActions, selectAction] : barActions}
              onOpenChapter={(index) => position.jumpTo({ chapterIndex: index, offset: 0 })}>
              {chapter ? (
                <SeekBar
                  liveOffset={position.liveOffset}
                  readingMinutes={readingMinutes}
                  onSeek={(offset) => position.jumpTo({ chapterIndex, offset })}
                />
              ) : (
                <Text variant="caption" className="text-center">
                  {t('reader.chapterOfCount', { number: chapterIndex + 1, total: chapterCount })}
                </Text>
              )}
            </ReaderBottomBar>
          </FadingOverlay>
        </View>
        {selection && (
          <View className="absolute inset-x-0 bottom-0">
            <SelectionBar selection={selection} caseTitle={caseDetail.title} />
          </View>
        )}
      </View>
    </Screen>
  );
}
