import { hasErrorCode } from '@/api/errors';
import ErrorState from '@/components/errorState';
import Header from '@/components/header';
import CaseNotFound from '@/components/reader/caseNotFound';
import ChapterSkeleton from '@/components/reader/chapterSkeleton';
import LoadedCaseReader from '@/components/reader/loadedCaseReader';
import Screen from '@/components/screen';
import { useHighlightPosition } from '@/hooks/highlights/useHighlightPosition';
import { useReadingPosition } from '@/hooks/reader/useReadingPosition';
import { useCase } from '@/hooks/useCases';
import { useRequestDownload } from '@/hooks/useDownloads';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Loads the case. It holds the position, which must outlive a reload of the case. */
export default function CaseReader({
  caseId,
  requestedChapterIndex,
  highlightId,
}: {
  caseId: string;
  requestedChapterIndex: number | null;
  /** Opens the reader at this highlight. */
  highlightId?: string;
}) {
  const { data: caseDetail, error, refetch } = useCase(caseId);
  const isOffline = useIsOffline();
  const highlightPosition = useHighlightPosition(highlightId);
  const position = useReadingPosition(
    caseId,
    caseDetail?.chapters,
    requestedChapterIndex,
    highlightPosition
  );
  useRequestDownload(caseDetail?.id);

  if (caseDetail) return <LoadedCaseReader caseDetail={caseDetail} position={position} />;

  function renderState() {
    // An id with a slash matches no route of the API.
    if (hasErrorCode(error, 'case_not_found', 'not_found')) return <CaseNotFound />;
    if (error) return <ErrorState isOffline={isOffline} onRetry={refetch} />;
    return <ChapterSkeleton />;
  }

  return (
    <Screen>
      <Header />
      {renderState()}
    </Screen>
  );
}
