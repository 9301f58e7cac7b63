import { useLocalSearchParams } from 'expo-router';
import CaseReader from '@/components/reader/caseReader';
import { parseChapterIndex } from '@/lib/readingPosition';

export default function CaseReaderScreen() {
  const { caseId, chapter } = useLocalSearchParams<{ caseId: string; chapter?: string }>();
  // A link can change the parameters of the mounted screen; the key then opens the reader anew.
  return (
    <CaseReader
      key={`${caseId}:${chapter}`}
      caseId={caseId}
      requestedChapterIndex={parseChapterIndex(chapter)}
    />
  );
}
