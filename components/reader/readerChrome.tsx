import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SelectionBar from '@/components/highlights/selectionBar';
import ChapterControlBar from '@/components/reader/chapterControlBar';
import ChapterTitleBar from '@/components/reader/chapterTitleBar';
import ContinuePrompt from '@/components/reader/continuePrompt';
import FadingOverlay from '@/components/reader/fadingOverlay';
import SeekBar from '@/components/reader/seekBar';
import Screen from '@/components/screen';
import Text from '@/components/text';
import type { useTextSelection } from '@/hooks/highlights/useTextSelection';
import type { useReaderBars } from '@/hooks/reader/useReaderBars';
import { MAX_BAR_FONT_SCALE } from '@/lib/readerLayout';
import type { ReaderAction, ReaderLayoutProps } from '@/types/reader';

/** The screen of either layout: `children` under the two bars, or under the selection bar. */
export default function ReaderChrome({
  caseDetail,
  chapterSummary,
  position,
  topBarActions,
  barActions,
  continueOffer,
  isOfferInTopBar = false,
  hasChapter,
  bars,
  textSelection: { selection, selectSentenceAt },
  backgroundColor,
  children,
}: ReaderLayoutProps & {
  /** For pages, whose text cannot scroll out from under an offer above the bottom bar. */
  isOfferInTopBar?: boolean;
  hasChapter: boolean;
  bars: ReturnType<typeof useReaderBars>;
  textSelection: ReturnType<typeof useTextSelection>;
  backgroundColor: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { index: chapterIndex, readingMinutes } = chapterSummary;
  const chapterCount = caseDetail.chapters.length;
  const insets = useSafeAreaInsets();
  const selectAction: ReaderAction = {
    icon: Highlighter,
    label: t('highlights.select'),
    onPress: () => selectSentenceAt(position.getOffset()),
  };

  return (
    <Screen backgroundColor={backgroundColor}>
      <View className="flex-1">
        <View
          testID="reader-top-bar"
          pointerEvents="box-none"
          className="absolute inset-x-0 top-0 z-10">
          {/* Keeps the text from scrolling under the status bar while the top bar is hidden. */}
          <View className="absolute w-full" style={{ height: insets.top, backgroundColor }} />
          <FadingOverlay isShown={bars.isTopBarShown && !selection}>
            <ChapterTitleBar
              caseDetail={caseDetail}
              chapterSummary={chapterSummary}
              actions={topBarActions}
              continueOffer={isOfferInTopBar ? continueOffer : null}
              isOverCover={bars.isOverCover}
            />
          </FadingOverlay>
        </View>
        {children}
        <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0">
          {continueOffer && !isOfferInTopBar && (
            <FadingOverlay isShown={bars.isTopBarShown && !selection}>
              <ContinuePrompt {...continueOffer} />
            </FadingOverlay>
          )}
          <FadingOverlay isShown={bars.isBottomBarShown && !selection}>
            <ChapterControlBar
              chapterIndex={chapterIndex}
              chapterCount={chapterCount}
              actions={hasChapter ? [...barActions, selectAction] : barActions}
              onOpenChapter={(index) => position.jumpTo({ chapterIndex: index, offset: 0 })}>
              {hasChapter ? (
                <SeekBar
                  liveOffset={position.liveOffset}
                  readingMinutes={readingMinutes}
                  onSeek={(offset) => position.jumpTo({ chapterIndex, offset })}
                />
              ) : (
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  className="text-center">
                  {t('reader.chapterOfCount', { number: chapterIndex + 1, total: chapterCount })}
                </Text>
              )}
            </ChapterControlBar>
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
