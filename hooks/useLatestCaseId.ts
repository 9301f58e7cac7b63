import { useQuery } from '@tanstack/react-query';
import { fetchCases } from '@/api/cases';
import { useContentLanguage } from '@/hooks/useLanguage';
import { useApi } from '@/providers/data';

/**
 * Returns undefined while loading, and null if there is no case or the request failed. It never
 * reads the cached list, which lacks the case that was just released.
 */
export function useLatestCaseId(): string | null | undefined {
  const api = useApi();
  const language = useContentLanguage();
  const { data, isError } = useQuery({
    queryKey: ['latestCaseId', language],
    queryFn: async ({ signal }) => (await fetchCases(api, language, signal)).items[0]?.id ?? null,
    persister: undefined,
    gcTime: 0,
    retry: false,
  });
  return isError ? null : data;
}
