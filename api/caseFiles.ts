import { queryOptions, skipToken } from '@tanstack/react-query';
import type { ApiClient } from '@/api/client';
import type { Language } from '@/lib/languages';

export function fetchCaseFile(
  api: ApiClient,
  caseId: string,
  language: Language,
  signal: AbortSignal
) {
  return api.get('/casefiles/{case_id}', {
    path: { case_id: caseId },
    query: { lang: language },
    signal,
  });
}

export function createCaseFileQuery(
  api: ApiClient,
  caseId: string | undefined,
  language: Language
) {
  return queryOptions({
    queryKey: ['caseFile', caseId, language],
    queryFn: caseId ? ({ signal }) => fetchCaseFile(api, caseId, language, signal) : skipToken,
  });
}
