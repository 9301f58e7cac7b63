import { createScheduleQuery } from '@/api/schedule';
import { createVoteResultsQuery } from '@/api/votes';
import type { DataContext } from '@/store/dataContext';
import type { Synchronizer } from '@/store/synchronizer';
import type { ServerEvent, VoteResults } from '@/types/api';

/** Another server process can learn of a change a second after the one that announced it. */
const MIN_REFRESH_DELAY_MS = 1_500;
/** Spreads the requests of all connected devices after a release. */
const REFRESH_JITTER_MS = 3_000;

/** Applies the events of `WS /events` to the query cache. */
export function createServerEventHandler(context: DataContext, synchronizer: Synchronizer) {
  const { store, api, queryCache } = context;
  const { queryClient } = queryCache;
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;

  /** A case's chapters follow by themselves when its `revision` has increased. */
  function refreshContent(): void {
    for (const queryKey of [['cases'], ['case'], createScheduleQuery(api).queryKey]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  function scheduleContentRefresh(): void {
    clearTimeout(refreshTimer);
    const delayMs = MIN_REFRESH_DELAY_MS + Math.random() * REFRESH_JITTER_MS;
    refreshTimer = setTimeout(refreshContent, delayMs);
  }

  async function saveResults(results: VoteResults): Promise<void> {
    const { queryKey } = createVoteResultsQuery(api, results.caseId);
    // A response in flight may hold older counts, and the server would not repeat the event.
    await queryClient.cancelQueries({ queryKey });
    await queryCache.saveQueryData(queryKey, results);
  }

  function handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'case_released':
      case 'case_revised':
      case 'schedule_changed':
        scheduleContentRefresh();
        break;
      case 'results':
        void saveResults(event.results);
        // Only voters get results, so a vote that is unknown here was cast on another device.
        if (!store.getState().votes[event.results.caseId]) synchronizer.synchronizeNow();
        break;
      case 'error':
        // The API client ends the session when a request gets the same error.
        if (event.code === 'session_expired') synchronizer.synchronizeNow();
        break;
    }
  }

  return { handleEvent, scheduleContentRefresh };
}
