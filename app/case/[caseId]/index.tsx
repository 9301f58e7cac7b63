import { useLocalSearchParams } from 'expo-router';
import CaseReader from '@/components/reader/caseReader';
import { parseChapterIndex } from '@/lib/readingPosition';

export default function CaseReaderScreen() {
  const { caseId, chapter, highlight, openedAt } = useLocalSearchParams<{
    caseId: string;
    chapter?: string;
    openedAt?: string;
    highlight?: string;
  }>();
  // A link can change the parameters of the mounted screen; the key then opens the reader anew.
  return (
    <CaseReader
      key={`${caseId}:${chapter}:${openedAt}:${highlight}`}
      caseId={caseId}
      highlightId={highlight}
      requestedChapterIndex={parseChapterIndex(chapter)}
    />
  );
}
