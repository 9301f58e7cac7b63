import { createObservableValue } from '@/lib/observableValue';
import type { DataContext } from '@/store/dataContext';
import { saveProgress } from '@/store/progress';

/** The position in the Player's chapter, which is saved as reading progress. */
export function createPlaybackPosition(context: DataContext) {
  /** A fraction of the chapter, which all voices and the text have in common. */
  const offset = createObservableValue(0);
  let savedOffset = 0;

  function savePosition(): void {
    const { playback } = context.store.getState();
    if (!playback) return;
    savedOffset = offset.get();
    const { caseDetail, chapterIndex } = playback;
    saveProgress(context, { caseId: caseDetail.id, chapterIndex, offset: savedOffset });
  }

  return {
    offset,
    savePosition,

    /** An unmoved position must not overwrite what was read since. */
    saveMovedPosition(): void {
      if (offset.get() !== savedOffset) savePosition();
    },

    /** Sets the offset at which a chapter opens, which does not count as a move. */
    resetOffset(startOffset: number): void {
      savedOffset = startOffset;
      offset.set(startOffset);
    },

    /** Returns the fraction of the chapter between `offset` and the offset that was saved last. */
    getUnsavedDistance: (): number => Math.abs(offset.get() - savedOffset),
  };
}
