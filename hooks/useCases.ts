import { useQuery } from '@tanstack/react-query';
import { createCaseQuery, createCasesQuery } from '@/api/cases';
import { useContentLanguage } from '@/hooks/useLanguage';
import { useApi, useDataLayer } from '@/providers/data';

/** `data.items` is every released case, newest first. `data` stays set when a refetch fails. */
export function useCases() {
  return useQuery(createCasesQuery(useApi(), useContentLanguage()));
}

/** Returns a function that reloads the case list and the reader's records, such as progress. */
export function useRefreshCases(): () => Promise<void> {
  const { synchronizer } = useDataLayer();
  const { refetch } = useCases();
  return async () => {
    synchronizer.synchronizeNow();
    await Promise.all([synchronizer.waitUntilIdle(), refetch()]);
  };
}

export function useCase(caseId: string | undefined) {
  return useQuery(createCaseQuery(useApi(), caseId, useContentLanguage()));
}

/** Observes the revision that `useCase` last loaded, and sends no request. */
export function useCachedCaseRevision(caseId: string | undefined): number | undefined {
  return useQuery({
    ...createCaseQuery(useApi(), caseId, useContentLanguage()),
    enabled: false,
    select: (caseDetail) => caseDetail.revision,
  }).data;
}
