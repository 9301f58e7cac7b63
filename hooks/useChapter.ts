import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { createChapterQuery } from '@/api/cases';
import { useCachedCaseRevision } from '@/hooks/useCases';
import { useApi } from '@/providers/data';

/** A cached chapter is fetched again only when its case has a newer revision. */
export function useChapter(chapterId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const chapterQuery = useQuery(createChapterQuery(api, chapterId));
  const chapterRevision = chapterQuery.data?.revision;
  const caseRevision = useCachedCaseRevision(chapterQuery.data?.caseId);

  useEffect(() => {
    if (chapterRevision === undefined || caseRevision === undefined) return;
    if (chapterRevision < caseRevision) {
      void queryClient.invalidateQueries({ queryKey: createChapterQuery(api, chapterId).queryKey });
    }
  }, [api, queryClient, chapterId, chapterRevision, caseRevision]);

  return chapterQuery;
}

export function usePrefetchChapter(): (chapterId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useCallback(
    (chapterId) => void queryClient.prefetchQuery(createChapterQuery(api, chapterId)),
    [api, queryClient]
  );
}
