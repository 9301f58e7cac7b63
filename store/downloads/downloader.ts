import { createCasesQuery, subscribeToCaseList } from '@/api/cases';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { getServerTime } from '@/store/clockSlice';
import { selectIsOffline } from '@/store/connectivitySlice';
import type { DataContext } from '@/store/dataContext';
import { getContentVersion } from '@/store/downloads/contentVersion';
import { downloadCase, downloadMedia, StorageFullError } from '@/store/downloads/downloadCase';
import {
  deleteUnusedContent,
  evictDownloads,
  selectIsOverQueryLimit,
  selectRequestedCaseIds,
} from '@/store/downloads/removal';
import { contentStored, downloadRequested, type StoredContent } from '@/store/downloadsSlice';
import { selectIsSessionExpired } from '@/store/sessionSlice';
import { selectSavedCaseIds } from '@/store/shelf';
import { subscribeToValue, type RootState } from '@/store/store';
import type { CaseSummary } from '@/types/api';

/** Lets the requests of the visible screen go first. */
export const DOWNLOAD_DELAY_MS = 1_000;

export function requestDownload({ store }: DataContext, caseId: string): void {
  store.dispatch(downloadRequested({ caseId, timeMs: getServerTime(store.getState()) }));
}

/** After the session has expired, a download would replace the account's content with a guest's. */
export function selectCanDownload(state: RootState): boolean {
  return !selectIsOffline(state) && !selectIsSessionExpired(state);
}

/** Downloads a case unless it is cleared or current, and records what was stored. */
async function updateDownload(context: DataContext, summary: CaseSummary): Promise<void> {
  const { store } = context;
  const caseId = summary.id;
  const previous = store.getState().downloads[caseId];
  const version = getContentVersion(store.getState(), summary);
  if (!previous || previous.isCleared || previous.version === version) return;
  if (selectIsOverQueryLimit(store.getState())) {
    throw new StorageFullError('The saved cases exceed MAX_QUERY_BYTES.');
  }

  const content: StoredContent = { querySizes: {}, fileSizes: {} };
  const controller = new AbortController();
  const selectIsRequested = (state: RootState) => state.downloads[caseId]?.isCleared === false;
  const unsubscribe = subscribeToValue(store, selectIsRequested, () => controller.abort());
  try {
    await downloadCase(context, caseId, content, controller.signal);
    if (!controller.signal.aborted) store.dispatch(contentStored({ caseId, version, ...content }));
  } catch (error) {
    if (controller.signal.aborted) return;
    // The previous version stays readable until the new one is complete.
    const querySizes = { ...previous.querySizes, ...content.querySizes };
    const fileSizes = { ...previous.fileSizes, ...content.fileSizes };
    store.dispatch(contentStored({ caseId, version: null, querySizes, fileSizes }));
    throw error;
  } finally {
    unsubscribe();
    await deleteUnusedContent(context, [previous, content]);
  }
}

/** A failed item is tried again in the next pass. Rejects only when storage is full. */
async function runDownloadPass(context: DataContext, isStopped: () => boolean): Promise<void> {
  const { store, api, queryCache } = context;
  const { queryKey } = createCasesQuery(api, store.getState().preferences.language);
  const cases = (await queryCache.readQueryData(queryKey))?.items ?? [];

  const latestCaseIds = cases.slice(0, 1).map(({ id }) => id);
  for (const caseId of [...selectSavedCaseIds(store.getState()), ...latestCaseIds]) {
    if (!store.getState().downloads[caseId]) requestDownload(context, caseId);
  }
  await evictDownloads(context);

  const requestedCases = selectRequestedCaseIds(store.getState()).flatMap(
    (caseId) => cases.find(({ id }) => id === caseId) ?? []
  );
  const tasks = [
    ...requestedCases.map((summary) => () => updateDownload(context, summary)),
    ...cases.map(
      ({ cover }) =>
        () =>
          downloadMedia(context, cover.thumbnailUrl)
    ),
  ];
  for (const runTask of tasks) {
    if (isStopped() || !selectCanDownload(store.getState())) return;
    await runTask().catch((error: unknown) => {
      if (error instanceof StorageFullError) throw error;
    });
  }
}

function selectLatestUseMs({ downloads }: RootState): number {
  return Math.max(0, ...Object.values(downloads).map(({ lastUsedAtMs }) => lastUsedAtMs));
}

/** Requests every case that is added to the shelf, also one whose download was cleared. */
function subscribeToShelf(context: DataContext): () => void {
  let previousCaseIds = selectSavedCaseIds(context.store.getState());
  return subscribeToValue(context.store, selectSavedCaseIds, (caseIds) => {
    const addedCaseIds = caseIds.filter((caseId) => !previousCaseIds.includes(caseId));
    previousCaseIds = caseIds;
    for (const caseId of addedCaseIds) requestDownload(context, caseId);
  });
}

/**
 * Keeps the opened, saved and latest cases, and every cover thumbnail, on the device. One pass runs
 * at a time. Returns the function that stops it.
 */
export function startDownloader(context: DataContext): () => void {
  const { store, queryCache } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastPass = Promise.resolve();
  let isStopped = false;
  let isStorageFull = false;

  async function runPass(): Promise<void> {
    timer = undefined;
    try {
      await runDownloadPass(context, () => isStopped);
      isStorageFull = false;
    } catch (error) {
      if (!(error instanceof StorageFullError) || isStorageFull) return;
      isStorageFull = true;
      showToast(i18n.t('downloads.storageFull'), 'danger');
    }
  }

  function schedulePass(): void {
    timer ??= setTimeout(() => (lastPass = lastPass.then(runPass)), DOWNLOAD_DELAY_MS);
  }

  const subscriptions = [
    subscribeToShelf(context),
    subscribeToValue(store, selectLatestUseMs, schedulePass),
    subscribeToValue(store, selectCanDownload, schedulePass),
    // The list is fetched at start, on foreground, at a release and when access or language changes.
    subscribeToCaseList(queryCache.queryClient, schedulePass),
  ];
  schedulePass();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
