import { useEffect } from 'react';
import { usePrefetchChapter } from '@/hooks/useChapter';
import type { ChapterSummary } from '@/types/api';

export function useNextChapterPrefetch(chapters: ChapterSummary[], chapterIndex: number): void {
  const prefetchChapter = usePrefetchChapter();
  const nextChapter = chapters[chapterIndex + 1];
  const chapterId = nextChapter?.isLocked ? undefined : nextChapter?.id;

  useEffect(() => {
    if (chapterId) prefetchChapter(chapterId);
  }, [chapterId, prefetchChapter]);
}
