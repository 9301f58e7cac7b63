import { useProgress } from '@/hooks/useProgress';
import type { ChapterPosition } from '@/lib/readingPosition';

/** Returns the furthest position that the reader has reached in a case, on any device. */
export function useFurthestPosition(caseId: string): ChapterPosition {
  const progress = useProgress(caseId);
  return {
    chapterIndex: progress?.furthestChapterIndex ?? 0,
    offset: progress?.furthestOffset ?? 0,
  };
}
