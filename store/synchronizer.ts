import { fetchSchedule } from '@/api/schedule';
import { getRetryDelayMs } from '@/lib/backoff';
import { pullFailed, pullSucceeded } from '@/store/connectivitySlice';
import type { DataContext } from '@/store/dataContext';
import { pullHighlights } from '@/store/highlights';
import { pullProfile } from '@/store/preferences';
import { pullProgress } from '@/store/progress';
import { resendReceipts } from '@/store/receipts';
import { selectIsSignedIn, selectSignedInUserId } from '@/store/sessionSlice';
import { pullShelf } from '@/store/shelf';
import { pullVotes } from '@/store/votes';
import { selectQueuedWrites } from '@/store/writeQueueSlice';
import { sendQueuedWrites } from '@/store/writes/sendQueuedWrites';

/** Outages closer together than this share one backoff. It exceeds the longest retry delay. */
const OUTAGE_WINDOW_MS = 90_000;

async function pullServerState(context: DataContext): Promise<void> {
  await fetchSchedule(context.api);
  const userId = selectSignedInUserId(context.store.getState());
  if (userId === null) return;
  await pullProfile(context, userId);
  await pullProgress(context, userId);
  await pullVotes(context, userId);
  await pullHighlights(context, userId);
  await pullShelf(context, userId);
}

export type Synchronizer = ReturnType<typeof createSynchronizer>;

/**
 * Pulls the server's state and sends the write queue, one request at a time, so that a response
 * never overwrites the result of a later write. Retries with backoff until both have succeeded.
 */
export function createSynchronizer(context: DataContext) {
  let isPullDue = false;
  let isRunning = false;
  let lastRun = Promise.resolve();
  let isStopped = false;
  let failureCount = 0;
  let outageCount = 0;
  let lastOutageMs = -Infinity;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function hasWork(): boolean {
    const state = context.store.getState();
    if (isStopped || !state.connectivity.hasNetwork) return false;
    return isPullDue || (selectIsSignedIn(state) && selectQueuedWrites(state).length > 0);
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function scheduleRetry(): void {
    if (isStopped) return;
    retryTimer ??= setTimeout(
      () => {
        retryTimer = undefined;
        startRun();
      },
      getRetryDelayMs(Math.max(failureCount, outageCount))
    );
  }

  async function pullIfDue(): Promise<void> {
    if (!isPullDue) return;
    isPullDue = false;
    try {
      await pullServerState(context).finally(() => resendReceipts(context));
      context.store.dispatch(pullSucceeded());
    } catch (error) {
      context.store.dispatch(pullFailed());
      isPullDue = true;
      throw error;
    }
  }

  async function runUntilIdle(): Promise<void> {
    isRunning = true;
    try {
      while (hasWork()) {
        // A failed pull does not hold back the writes.
        await pullIfDue().finally(() => sendQueuedWrites(context));
      }
      failureCount = 0;
    } catch {
      scheduleRetry();
      failureCount += 1;
    } finally {
      isRunning = false;
    }
  }

  function startRun(): void {
    if (!isRunning) lastRun = runUntilIdle();
  }

  return {
    /** Pulls and sends now, without waiting for a pending retry. */
    synchronizeNow(): void {
      isPullDue = true;
      cancelRetry();
      startRun();
    },

    /** Resolves when the run in progress has succeeded or failed. */
    waitUntilIdle: (): Promise<void> => lastRun,

    /** Pulls after the backoff delay, which also detects that the server is reachable again. */
    synchronizeLater(): void {
      isPullDue = true;
      // While only some routes fail, each pull succeeds and the refetch that follows fails again.
      outageCount = performance.now() - lastOutageMs < OUTAGE_WINDOW_MS ? outageCount + 1 : 0;
      lastOutageMs = performance.now();
      if (!isRunning) scheduleRetry();
    },

    /** Sends the queue, unless a retry is pending: new writes do not shorten the backoff. */
    flushWrites(): void {
      if (retryTimer === undefined) startRun();
    },

    stop(): void {
      isStopped = true;
      cancelRetry();
    },
  };
}
