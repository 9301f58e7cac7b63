import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import ChapterHeading from '@/components/reader/chapterHeading';
import ChapterPlaceholder from '@/components/reader/chapterPlaceholder';
import ClosingSection from '@/components/reader/closingSection';
import ReaderChrome from '@/components/reader/readerChrome';
import RichTextProvider from '@/components/reader/richTextProvider';
import TitleDetails from '@/components/reader/titleDetails';
import CaseFilePane from '@/components/spread/caseFilePane';
import CenteredPage from '@/components/spread/centeredPage';
import ChapterMeasurer from '@/components/spread/chapterMeasurer';
import ChapterPager from '@/components/spread/chapterPager';
import CoverPage from '@/components/spread/coverPage';
import CoverSkeleton from '@/components/spread/coverSkeleton';
import SpreadFrame from '@/components/spread/spreadFrame';
import TextPageBody from '@/components/spread/textPageBody';
import { useTextSelection } from '@/hooks/highlights/useTextSelection';
import { usePageStyle } from '@/hooks/reader/usePageStyle';
import { useReadableChapter } from '@/hooks/reader/useReadableChapter';
import { useReaderBars } from '@/hooks/reader/useReaderBars';
import type { CaseFilePaneController } from '@/hooks/spread/useCaseFilePane';
import { useChapterPages } from '@/hooks/spread/useChapterPages';
import { usePageMargins } from '@/hooks/spread/usePageMargins';
import { getWritingDirection } from '@/lib/languages';
import type { SpreadGeometry } from '@/lib/spread/geometry';
import { createPlaceholderPages, type Page } from '@/lib/spread/pages';
import { TextMarksContext } from '@/providers/highlighting';
import type { ReaderLayoutProps } from '@/types/reader';

/** The tablet layout: pages that turn, under the same bars as the phone's. */
export default function SpreadReader({
  geometry,
  caseFilePane,
  ...layoutProps
}: ReaderLayoutProps & { geometry: SpreadGeometry; caseFilePane: CaseFilePaneController }) {
  const { t } = useTranslation();
  const { caseDetail, chapterSummary, position, titleActions } = layoutProps;
  const { language, isFallback } = caseDetail;
  const pageStyle = usePageStyle(language);
  const { chapter, isLocked, hasFailed, retry } = useReadableChapter(chapterSummary);
  const isAtStart = position.getOffset() === 0;
  const isUnavailable = isLocked || hasFailed;
  const hasCover = isAtStart && position.chapterIndex === 0 && !isUnavailable;
  const bars = useReaderBars({ hasCover, isPinned: isUnavailable });
  const textSelection = useTextSelection(chapter, bars.toggleBars);

  const margins = usePageMargins();
  const [screenHeight, setScreenHeight] = useState(0);
  const { textWidth } = geometry;
  const pageSize = { textWidth, pageHeight: screenHeight - margins.top - margins.bottom };
  const pagination = useChapterPages(caseDetail, chapter, pageStyle, pageSize);
  const pagesPerSpread = caseFilePane.isOpen ? 1 : geometry.columnCount;
  const placeholderPages = useMemo(() => createPlaceholderPages(pagesPerSpread), [pagesPerSpread]);
  const pages = chapter || hasCover ? pagination.pages : placeholderPages;

  // Pages follow the direction of the text, which is not the interface's without a translation.
  const direction = getWritingDirection(language);
  const heading = (
    <ChapterHeading chapter={{ ...chapterSummary, language }} isTranslationMissing={isFallback} />
  );
  // A turn into this chapter has shown its heading, which stays while the text is measured.
  const isAtHeading = isAtStart && position.chapterIndex > 0;
  const frameProps = { geometry, direction, pagesPerSpread };
  const pendingSpread = hasCover ? (
    <CoverSkeleton {...frameProps} />
  ) : (
    <SpreadFrame {...frameProps} leadingPage={isAtHeading && heading} />
  );

  function renderPage(page: Page, isInView: boolean) {
    switch (page.kind) {
      case 'cover':
        return <CoverPage illustration={caseDetail.coverIllustration} isInView={isInView} />;
      case 'title':
        return (
          <CenteredPage>
            <TitleDetails caseDetail={caseDetail} actions={titleActions} />
            <Button
              label={t('reader.footer.readChapter', { number: 1 })}
              className="mt-5"
              onPress={() =>
                position.jumpTo({ chapterIndex: 0, offset: 1 / chapterSummary.textLength })
              }
            />
          </CenteredPage>
        );
      case 'text':
        return (
          <TextPageBody
            page={page}
            pageStyle={pageStyle}
            isTranslationMissing={isFallback}
            isInView={isInView}
          />
        );
      case 'heading':
        return <CenteredPage>{heading}</CenteredPage>;
      case 'placeholder':
        return <ChapterPlaceholder isLocked={isLocked} hasFailed={hasFailed} onRetry={retry} />;
      case 'closing':
        return (
          <CenteredPage>
            <ClosingSection caseDetail={caseDetail} onOpenCaseFile={caseFilePane.open} />
          </CenteredPage>
        );
    }
  }

  return (
    <ReaderChrome
      {...layoutProps}
      isOfferInTopBar
      hasChapter={!!chapter}
      bars={bars}
      textSelection={textSelection}
      backgroundColor={pageStyle.colors.background}>
      <View
        testID="spread-reader"
        className="flex-1 flex-row overflow-hidden"
        style={{ direction }}
        onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}>
        <View className="flex-1">
          <TextMarksContext value={textSelection.marks}>
            <RichTextProvider pageStyle={pageStyle}>
              {pages ? (
                <ChapterPager
                  key={chapterSummary.id}
                  caseDetail={caseDetail}
                  pages={pages}
                  pagesPerSpread={pagesPerSpread}
                  geometry={geometry}
                  position={position}
                  renderPage={renderPage}
                  onTap={bars.toggleBars}
                  onTurn={bars.hideBars}
                />
              ) : (
                pendingSpread
              )}
              {chapter && !pages && (
                <ChapterMeasurer
                  key={pagination.measurementKey}
                  chapter={chapter}
                  isTranslationMissing={isFallback}
                  pageStyle={pageStyle}
                  textWidth={textWidth}
                  onMeasure={pagination.saveMetrics}
                />
              )}
            </RichTextProvider>
          </TextMarksContext>
        </View>
        {caseFilePane.isOpen && (
          <CaseFilePane
            caseId={caseDetail.id}
            textWidth={textWidth}
            isBottomBarShown={bars.isBottomBarShown}
            onClose={caseFilePane.close}
          />
        )}
      </View>
    </ReaderChrome>
  );
}
