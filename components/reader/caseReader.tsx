import CaseLoadError from '@/components/case/caseLoadError';
import Header from '@/components/header';
import LoadedCaseReader from '@/components/reader/loadedCaseReader';
import ReaderSkeleton from '@/components/reader/readerSkeleton';
import Screen from '@/components/screen';
import { useHighlightPosition } from '@/hooks/highlights/useHighlightPosition';
import { useReadingPosition } from '@/hooks/reader/useReadingPosition';
import { useCase } from '@/hooks/useCases';
import { useRequestDownload } from '@/hooks/useDownloads';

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
  const highlightPosition = useHighlightPosition(highlightId);
  const position = useReadingPosition(
    caseId,
    caseDetail?.chapters,
    requestedChapterIndex,
    highlightPosition
  );
  useRequestDownload(caseDetail?.id);

  if (caseDetail) return <LoadedCaseReader caseDetail={caseDetail} position={position} />;
  if (!error) return <ReaderSkeleton position={position} />;
  return (
    <Screen>
      <Header />
      <CaseLoadError error={error} onRetry={refetch} />
    </Screen>
  );
}
