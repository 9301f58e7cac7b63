import { createSelector } from '@reduxjs/toolkit';
import { fetchShelfItems } from '@/api/shelf';
import type { DataContext } from '@/store/dataContext';
import { shelfFetched } from '@/store/shelfSlice';
import type { RootState } from '@/store/store';
import { createQueuedWritesSelector } from '@/store/writeQueueSlice';
import { applyQueuedWrites } from '@/store/writes/applyQueuedWrites';

/** The ids of the saved cases, the latest first, with queued writes applied. Memoized. */
export const selectSavedCaseIds = createSelector(
  [(state: RootState) => state.shelf.items, createQueuedWritesSelector('shelf')],
  (items, writes) =>
    applyQueuedWrites(items, writes)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
      .map((item) => item.caseId)
);

export async function pullShelf({ store, api }: DataContext, userId: string): Promise<void> {
  const items = await fetchShelfItems(api);
  if (store.getState().session.userId === userId) store.dispatch(shelfFetched(items));
}
