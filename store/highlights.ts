import { createSelector } from '@reduxjs/toolkit';
import { fetchHighlights } from '@/api/highlights';
import type { DataContext } from '@/store/dataContext';
import { highlightsFetched } from '@/store/highlightsSlice';
import type { RootState } from '@/store/store';
import { createQueuedWritesSelector } from '@/store/writeQueueSlice';
import { applyQueuedWrites } from '@/store/writes/applyQueuedWrites';
import type { Highlight } from '@/types/api';

/** Every highlight of the account, the newest first, with queued writes applied. Memoized. */
export const selectHighlights = createSelector(
  [(state: RootState) => state.highlights, createQueuedWritesSelector('highlight')],
  (highlights, writes): Highlight[] =>
    applyQueuedWrites(highlights, writes).sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)
    )
);

/** Returns a new array at each call: subscribe to it with `shallowEqual`. */
export function selectChapterHighlights(
  state: RootState,
  chapterId: string | undefined
): Highlight[] {
  return selectHighlights(state).filter((highlight) => highlight.chapterId === chapterId);
}

export async function pullHighlights({ store, api }: DataContext, userId: string): Promise<void> {
  const highlights = await fetchHighlights(api);
  if (store.getState().session.userId === userId) store.dispatch(highlightsFetched(highlights));
}
