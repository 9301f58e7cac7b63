import { CASES_DIRECTORY, getCaseDirectory } from '@/lib/downloadPaths';
import type { DataContext } from '@/store/dataContext';
import { downloadsCleared, sumSizes, type StoredContent } from '@/store/downloadsSlice';
import { selectSavedCaseIds } from '@/store/shelf';
import type { RootState } from '@/store/store';

export const MAX_UNSAVED_CASE_COUNT = 100;
/** Half of the database size that plugins/withAsyncStorageSize.js sets on Android. */
export const MAX_QUERY_BYTES = 64_000_000;

/** The ids of the cases that are not cleared, the most recently used first. */
export function selectRequestedCaseIds({ downloads }: RootState): string[] {
  return Object.entries(downloads)
    .filter(([, download]) => !download.isCleared)
    .sort(([, first], [, second]) => second.lastUsedAtMs - first.lastUsedAtMs)
    .map(([caseId]) => caseId);
}

export function selectIsOverQueryLimit({ downloads }: RootState): boolean {
  const sizes = Object.values(downloads).map(({ querySizes }) => sumSizes(querySizes));
  return sizes.reduce((total, size) => total + size, 0) > MAX_QUERY_BYTES;
}

/** Deletes the items of `contents` that no download in the store refers to. */
export async function deleteUnusedContent(
  { store, queryCache, fileStorage }: DataContext,
  contents: StoredContent[]
): Promise<void> {
  const downloads = Object.values(store.getState().downloads);
  function getUnusedKeys(field: keyof StoredContent): string[] {
    const usedKeys = new Set(downloads.flatMap((download) => Object.keys(download[field])));
    return contents
      .flatMap((content) => Object.keys(content[field]))
      .filter((key) => !usedKeys.has(key));
  }

  await queryCache.removeQueries(getUnusedKeys('querySizes'));
  await Promise.all(getUnusedKeys('fileSizes').map(fileStorage.deleteFile));
}

/** Deletes the cases' content. The reader's own records and the write queue are not touched. */
export async function clearDownloads(context: DataContext, caseIds: string[]): Promise<void> {
  const { store, fileStorage } = context;
  const { downloads } = store.getState();
  store.dispatch(downloadsCleared(caseIds));
  await Promise.all([
    deleteUnusedContent(
      context,
      caseIds.flatMap((caseId) => downloads[caseId] ?? [])
    ),
    ...caseIds.map(getCaseDirectory).map(fileStorage.deleteDirectory),
  ]);
}

/** Clears the least recently used unsaved cases until both limits hold, or none is left. */
export async function evictDownloads(context: DataContext): Promise<void> {
  const { getState } = context.store;
  const savedCaseIds = selectSavedCaseIds(getState());
  const unsavedCaseIds = selectRequestedCaseIds(getState()).filter(
    (caseId) => !savedCaseIds.includes(caseId)
  );
  while (
    unsavedCaseIds.length > MAX_UNSAVED_CASE_COUNT ||
    (unsavedCaseIds.length > 0 && selectIsOverQueryLimit(getState()))
  ) {
    await clearDownloads(context, unsavedCaseIds.splice(-1));
  }
}

/** Deletes the files of `downloads`, which the store has dropped. Cover thumbnails are public and stay. */
export async function deleteAccountFiles(
  context: DataContext,
  downloads: RootState['downloads']
): Promise<void> {
  await deleteUnusedContent(context, Object.values(downloads));
  await context.fileStorage.deleteDirectory(CASES_DIRECTORY);
}
