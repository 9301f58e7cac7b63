import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { selectIsOffline } from '@/store/connectivitySlice';
import { subscribeToValue, type AppStore, type RootState } from '@/store/store';
import { selectQueuedWrites } from '@/store/writeQueueSlice';

/** Online, a write that is sent within this time is never announced. */
export const SYNC_NOTICE_DELAY_MS = 3_000;

/** Progress is excluded: it is written at every scroll, and not on the reader's command. */
function selectLatestWriteId(state: RootState): string | undefined {
  return selectQueuedWrites(state)
    .filter(({ kind }) => kind !== 'progress')
    .at(-1)?.id;
}

/** Says "Will sync" once for each write that has to wait. Returns the function that stops it. */
export function startWillSyncToasts(store: AppStore): () => void {
  const seenWriteIds = new Set(store.getState().writeQueue.map(({ id }) => id));
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = subscribeToValue(store, selectLatestWriteId, (writeId) => {
    clearTimeout(timer);
    if (writeId === undefined || seenWriteIds.has(writeId)) return;
    seenWriteIds.add(writeId);
    // Even offline it waits for a timer, so that it replaces the action's own confirmation.
    const delayMs = selectIsOffline(store.getState()) ? 0 : SYNC_NOTICE_DELAY_MS;
    timer = setTimeout(() => showToast(i18n.t('sync.willSync')), delayMs);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
