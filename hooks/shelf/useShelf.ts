import { useMemo } from 'react';
import { useCases } from '@/hooks/useCases';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDataLayer } from '@/providers/data';
import { selectHighlights } from '@/store/highlights';
import { useAppSelector } from '@/store/hooks';
import { selectSavedCaseIds } from '@/store/shelf';
import type { CaseSummary, Highlight } from '@/types/api';

export type ShelfSection = 'cases' | 'highlights';
/** A saved case, or one highlight with its case. */
export type ShelfEntry = { caseSummary: CaseSummary; highlight?: Highlight };

export function useShelf() {
  const { synchronizer } = useDataLayer();
  const { data, isError, refetch } = useCases();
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

  async function refreshShelf(): Promise<void> {
    synchronizer.synchronizeNow();
    await Promise.all([synchronizer.waitUntilIdle(), refetch()]);
  }

  function getStatus() {
    if (isFetched && data) return 'loaded';
    return isOffline || isError || hasPullFailed ? 'failed' : 'loading';
  }

  return { entries, status: getStatus(), refreshShelf } as const;
}
