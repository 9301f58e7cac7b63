import { useMemo } from 'react';
import { useCases, useRefreshCases } from '@/hooks/useCases';
import { useIsOffline } from '@/hooks/useIsOffline';
import { selectHighlights } from '@/store/highlights';
import { useAppSelector } from '@/store/hooks';
import { selectSavedCaseIds } from '@/store/shelf';
import type { CaseSummary, Highlight } from '@/types/api';

export type ShelfSection = 'cases' | 'highlights';
/** A saved case, or one highlight with its case. */
export type ShelfEntry = { caseSummary: CaseSummary; highlight?: Highlight };

export function useShelf() {
  const { data, isError } = useCases();
  const refreshShelf = useRefreshCases();
  const isOffline = useIsOffline();
  const savedCaseIds = useAppSelector(selectSavedCaseIds);
  const highlights = useAppSelector(selectHighlights);
  const isFetched = useAppSelector((state) => state.shelf.isFetched);
  const hasPullFailed = useAppSelector((state) => state.connectivity.hasPullFailed);

  const entries = useMemo<Record<ShelfSection, ShelfEntry[]>>(() => {
    const casesById = new Map(data?.items.map((caseSummary) => [caseSummary.id, caseSummary]));
    function createEntries(caseId: string, highlight?: Highlight): ShelfEntry[] {
      const caseSummary = casesById.get(caseId);
      return caseSummary ? [{ caseSummary, highlight }] : [];
    }
    return {
      cases: savedCaseIds.flatMap((caseId) => createEntries(caseId)),
      highlights: highlights.flatMap((highlight) => createEntries(highlight.caseId, highlight)),
    };
  }, [data, savedCaseIds, highlights]);

  function getStatus() {
    if (isFetched && data) return 'loaded';
    return isOffline || isError || hasPullFailed ? 'failed' : 'loading';
  }

  return { entries, status: getStatus(), refreshShelf } as const;
}
