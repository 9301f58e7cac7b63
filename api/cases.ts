import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import { getMediaPath } from '@/lib/downloadPaths';
import type { Language } from '@/lib/languages';
import type { CaseSummary, StrokeData } from '@/types/api';
import type { FileStorage } from '@/types/fileStorage';

/** Content that is fetched again only after an explicit invalidation. */
const VERSIONED_CONTENT_OPTIONS = { staleTime: Infinity, refetchOnWindowFocus: true };

export function fetchCases(api: ApiClient, language: Language, signal?: AbortSignal) {
  return api.get('/cases', { query: { lang: language }, signal });
}

export function createCasesQuery(api: ApiClient, language: Language) {
  return queryOptions({
    queryKey: ['cases', language],
    queryFn: ({ signal }) => fetchCases(api, language, signal),
  });
}

/** Calls `listener` each time the case list loads. Returns the function that unsubscribes. */
export function subscribeToCaseList(
  queryClient: QueryClient,
  listener: (cases: CaseSummary[]) => void
): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && event.query.queryKey[0] === 'cases') listener(event.query.state.data.items);
  });
}

export function fetchCase(api: ApiClient, caseId: string, language: Language, signal: AbortSignal) {
  return api.get('/cases/{case_id}', {
    path: { case_id: caseId },
    query: { lang: language },
    signal,
  });
}

export function createCaseQuery(api: ApiClient, caseId: string | undefined, language: Language) {
  return queryOptions({
    queryKey: ['case', caseId, language],
    queryFn: caseId ? ({ signal }) => fetchCase(api, caseId, language, signal) : skipToken,
  });
}

export function fetchChapter(api: ApiClient, chapterId: string, signal: AbortSignal) {
  return api.get('/chapters/{chapter_id}', { path: { chapter_id: chapterId }, signal });
}

export function createChapterQuery(api: ApiClient, chapterId: string | undefined) {
  return queryOptions({
    ...VERSIONED_CONTENT_OPTIONS,
    queryKey: ['chapter', chapterId],
    queryFn: chapterId ? ({ signal }) => fetchChapter(api, chapterId, signal) : skipToken,
  });
}

/** Reads the downloaded file if there is one. */
export function createStrokeDataQuery(
  api: ApiClient,
  fileStorage: FileStorage,
  strokesUrl: string | undefined
) {
  async function loadStrokeData(url: string, signal: AbortSignal): Promise<StrokeData> {
    const path = getMediaPath(url);
    return fileStorage.getFileUri(path)
      ? JSON.parse(await fileStorage.readText(path))
      : api.getMedia(url, signal);
  }

  return queryOptions({
    ...VERSIONED_CONTENT_OPTIONS,
    queryKey: ['strokeData', strokesUrl],
    queryFn: strokesUrl ? ({ signal }) => loadStrokeData(strokesUrl, signal) : skipToken,
    // Stroke data is too large for AsyncStorage.
    persister: undefined,
  });
}
