import { fetchProgress } from '@/api/progress';
import type { ChapterPosition } from '@/lib/readingPosition';
import type { DataContext } from '@/store/dataContext';
import { guestProgressRemoved, guestProgressSaved, progressFetched } from '@/store/progressSlice';
import type { RootState } from '@/store/store';
import {
  selectQueuedWrite,
  selectQueuedWritesOfKind,
  type WritePayload,
} from '@/store/writeQueueSlice';
import { isLater } from '@/store/writes/applyQueuedWrites';
import { createTimestamp, enqueueWrite } from '@/store/writes/enqueueWrite';
import type { ReadingPosition, ReadingProgress } from '@/types/api';

function isFurther(position: ChapterPosition, other: ChapterPosition): boolean {
  return position.chapterIndex === other.chapterIndex
    ? position.offset > other.offset
    : position.chapterIndex > other.chapterIndex;
}

function getFurthestPosition(record: ReadingProgress): ChapterPosition {
  return { chapterIndex: record.furthestChapterIndex, offset: record.furthestOffset };
}

function applyPosition(
  record: ReadingProgress | undefined,
  { furthest: unsentFurthest, ...position }: WritePayload<'progress'>,
  updatedAt: string
): ReadingProgress {
  const previousFurthest = record && getFurthestPosition(record);
  const newFurthest = unsentFurthest ?? position;
  const furthest =
    previousFurthest && isFurther(previousFurthest, newFurthest) ? previousFurthest : newFurthest;
  return {
    ...position,
    updatedAt,
    furthestChapterIndex: furthest.chapterIndex,
    furthestOffset: furthest.offset,
  };
}

/** The furthest position that the server has not been told of. */
function selectUnsentFurthest(state: RootState, caseId: string): ChapterPosition | undefined {
  const guestRecord = state.progress.guest[caseId];
  const payload = selectQueuedWrite(state, 'progress', caseId)?.payload;
  if (!payload) return guestRecord && getFurthestPosition(guestRecord);
  return payload.furthest ?? { chapterIndex: payload.chapterIndex, offset: payload.offset };
}

/** The record that the server will hold once the queue is sent. Compare with `shallowEqual`. */
export function selectProgress(state: RootState, caseId: string): ReadingProgress | undefined {
  const record = state.progress.guest[caseId] ?? state.progress.stored[caseId];
  const write = selectQueuedWrite(state, 'progress', caseId);
  if (!write || (record && !isLater(write, record))) return record;
  return applyPosition(record, write.payload, write.updatedAt);
}

/** The most recently updated record that satisfies `predicate`. */
export function selectLatestProgress(
  state: RootState,
  predicate: (record: ReadingProgress) => boolean = () => true
): ReadingProgress | undefined {
  const caseIds = [
    ...Object.keys(state.progress.stored),
    ...Object.keys(state.progress.guest),
    ...selectQueuedWritesOfKind(state, 'progress').map((write) => write.recordId),
  ];
  let latest: ReadingProgress | undefined;
  for (const caseId of caseIds) {
    const record = selectProgress(state, caseId);
    if (record && predicate(record) && (!latest || isLater(record, latest))) latest = record;
  }
  return latest;
}

export function saveProgress(
  context: DataContext,
  { caseId, chapterIndex, offset }: ReadingPosition
): void {
  const { store } = context;
  const position = { caseId, chapterIndex, offset };
  const { session, progress } = store.getState();

  if (session.userId === null) {
    const record = progress.guest[caseId];
    const updatedAt = createTimestamp(context, record?.updatedAt);
    store.dispatch(guestProgressSaved(applyPosition(record, position, updatedAt)));
  } else {
    const furthest = selectUnsentFurthest(store.getState(), caseId);
    const hasMovedBack = furthest && isFurther(furthest, position);
    enqueueWrite(context, 'progress', hasMovedBack ? { ...position, furthest } : position);
    store.dispatch(guestProgressRemoved(caseId));
  }
}

/** Fetches the account's progress, then applies the guest's progress where it is further. */
export async function pullProgress(context: DataContext, userId: string): Promise<void> {
  const { store, api } = context;
  const records = await fetchProgress(api);
  if (store.getState().session.userId !== userId) return;
  store.dispatch(progressFetched(records));

  const { stored, guest } = store.getState().progress;
  // Oldest first, so that the new timestamps keep the order in which the cases were read.
  const guestRecords = Object.values(guest).sort((first, second) =>
    isLater(first, second) ? 1 : -1
  );
  for (const guestRecord of guestRecords) {
    const storedRecord = stored[guestRecord.caseId];
    if (!storedRecord || isFurther(guestRecord, storedRecord)) {
      saveProgress(context, guestRecord);
    } else {
      store.dispatch(guestProgressRemoved(guestRecord.caseId));
    }
  }
}
