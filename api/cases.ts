import { queryOptions, skipToken } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { Language } from '@/lib/languages';
import type { StrokeData } from '@/types/api';

/** Content that is fetched again only after an explicit invalidation. */
const VERSIONED_CONTENT_OPTIONS = { staleTime: Infinity, refetchOnWindowFocus: true };

export function createCasesQuery(api: ApiClient, language: Language) {
  return queryOptions({
    queryKey: ['cases', language],
    queryFn: ({ signal }) => api.get('/cases', { query: { lang: language }, signal }),
  });
}

export function createCaseQuery(api: ApiClient, caseId: string | undefined, language: Language) {
  return queryOptions({
    queryKey: ['case', caseId, language],
    queryFn: caseId
      ? ({ signal }) =>
          api.get('/cases/{case_id}', {
            path: { case_id: caseId },
            query: { lang: language },
            signal,
          })
      : skipToken,
  });
}

export function createChapterQuery(api: ApiClient, chapterId: string | undefined) {
  return queryOptions({
    ...VERSIONED_CONTENT_OPTIONS,
    queryKey: ['chapter', chapterId],
    queryFn: chapterId
      ? ({ signal }) =>
          api.get('/chapters/{chapter_id}', { path: { chapter_id: chapterId }, signal })
      : skipToken,
  });
}

export function createStrokeDataQuery(api: ApiClient, strokesUrl: string | undefined) {
  return queryOptions({
    ...VERSIONED_CONTENT_OPTIONS,
    queryKey: ['strokeData', strokesUrl],
    queryFn: strokesUrl ? ({ signal }) => api.getMedia<StrokeData>(strokesUrl, signal) : skipToken,
    // Stroke data is too large for AsyncStorage, which Android limits to 6 MB.
    persister: undefined,
  });
}
