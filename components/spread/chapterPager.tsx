import type { ReactNode } from 'react';
import ChapterFooter from '@/components/reader/chapterFooter';
import ChapterHeading from '@/components/reader/chapterHeading';
import CenteredPage from '@/components/spread/centeredPage';
import SpreadFrame from '@/components/spread/spreadFrame';
import { useSpreadPosition } from '@/hooks/spread/useSpreadPosition';
import { getWritingDirection } from '@/lib/languages';
import type { SpreadGeometry } from '@/lib/spread/geometry';
import { getSpreadPages, type Page } from '@/lib/spread/pages';
import { useServices } from '@/providers/services';
import type { CaseDetail } from '@/types/api';
import type { PositionController } from '@/types/reader';

/** One chapter's spreads, with one more at either end that leads into the adjacent chapter. */
export default function ChapterPager({
  caseDetail,
  pages,
  pagesPerSpread,
  geometry,
  position,
  renderPage,
  onTap,
  onTurn,
}: {
  caseDetail: CaseDetail;
  pages: Page[];
  pagesPerSpread: number;
  geometry: SpreadGeometry;
  position: PositionController;
  renderPage: (page: Page, isInView: boolean) => ReactNode;
  onTap: () => void;
  onTurn: () => void;
}) {
  const { Pager } = useServices();
  const { language, isFallback } = caseDetail;
  const spread = useSpreadPosition(pages, pagesPerSpread, position);
  const nextChapter = spread.hasText ? caseDetail.chapters[position.chapterIndex + 1] : undefined;
  const firstIndex = position.chapterIndex > 0 ? -1 : 0;
  const lastIndex = nextChapter ? spread.spreadCount : spread.spreadCount - 1;
  const direction = getWritingDirection(language);
  const frameProps = { geometry, direction, pagesPerSpread, onTap };

  function turnTo(spreadIndex: number) {
    spread.turnTo(spreadIndex);
    onTurn();
  }

  function renderSpread(spreadIndex: number) {
    if (spreadIndex < 0) return <SpreadFrame {...frameProps} />;
    if (nextChapter && spreadIndex === lastIndex) {
      const heading = (
        <ChapterHeading chapter={{ ...nextChapter, language }} isTranslationMissing={isFallback} />
      );
      return <SpreadFrame {...frameProps} leadingPage={heading} />;
    }

    const [leadingPage, trailingPage] = getSpreadPages(pages, spreadIndex, pagesPerSpread).map(
      (page) => renderPage(page, spreadIndex === spread.spreadIndex)
    );
    const turnForward = () => turnTo(spreadIndex + 1);
    // Fills the trailing page of a chapter that ends on a leading one.
    const footer = nextChapter && (
      <CenteredPage>
        <ChapterFooter nextChapter={nextChapter} language={language} onContinue={turnForward} />
      </CenteredPage>
    );
    return (
      <SpreadFrame
        {...frameProps}
        leadingPage={leadingPage}
        trailingPage={trailingPage ?? footer}
        onPrevious={spreadIndex > firstIndex ? () => turnTo(spreadIndex - 1) : undefined}
        onNext={spreadIndex < lastIndex ? turnForward : undefined}
      />
    );
  }

  return (
    <Pager
      key={[pagesPerSpread, lastIndex, geometry.textWidth, geometry.outerMargin].join()}
      index={spread.spreadIndex - firstIndex}
      pageCount={lastIndex - firstIndex + 1}
      direction={direction}
      renderPage={(index) => renderSpread(index + firstIndex)}
      onIndexChange={(index) => turnTo(index + firstIndex)}
    />
  );
}
