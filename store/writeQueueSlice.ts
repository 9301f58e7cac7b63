import { createSelector, createSlice, lruMemoize, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { InferOutput } from 'valibot';
import type { WRITE_PAYLOAD_SCHEMAS } from '@/store/schemas';

export type WriteKind = keyof typeof WRITE_PAYLOAD_SCHEMAS;
export type WritePayload<Kind extends WriteKind> = InferOutput<
  (typeof WRITE_PAYLOAD_SCHEMAS)[Kind]
>;

export type QueuedWrite<Kind extends WriteKind = WriteKind> = {
  /** Identifies this entry; a newer write for the same record has another id. */
  id: string;
  /** The write is shown and sent only while this account is the device's. */
  userId: string;
  kind: Kind;
  recordId: string;
  payload: WritePayload<Kind>;
  updatedAt: string;
};

function isSameRecord(first: QueuedWrite, second: QueuedWrite): boolean {
  return (
    first.userId === second.userId &&
    first.kind === second.kind &&
    first.recordId === second.recordId
  );
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState: [] as QueuedWrite[],
  reducers: {
    writeQueued: (queue, { payload }: PayloadAction<QueuedWrite>) => [
      ...queue.filter((write) => !isSameRecord(write, payload)),
      payload,
    ],
    writeRestamped: (queue, { payload }: PayloadAction<{ id: string; updatedAt: string }>) => {
      const write = queue.find(({ id }) => id === payload.id);
      if (write) write.updatedAt = payload.updatedAt;
    },
    writeDequeued: (queue, { payload: id }: PayloadAction<string>) =>
      queue.filter((write) => write.id !== id),
    writesDiscarded: (queue, { payload: userId }: PayloadAction<string>) =>
      queue.filter((write) => write.userId !== userId),
  },
});

export const { writeQueued, writeRestamped, writeDequeued, writesDiscarded } =
  writeQueueSlice.actions;

type QueueState = { writeQueue: QueuedWrite[]; session: { userId: string | null } };

/** The current account's unsent writes, oldest first. */
export const selectQueuedWrites = createSelector(
  [(state: QueueState) => state.writeQueue, (state: QueueState) => state.session.userId],
  (queue, userId) => queue.filter((write) => write.userId === userId)
);

/** Returns a new array at each call: subscribe to it with `shallowEqual`. */
export function selectQueuedWritesOfKind<Kind extends WriteKind>(
  state: QueueState,
  kind: Kind
): QueuedWrite<Kind>[] {
  return selectQueuedWrites(state).filter(
    (write): write is QueuedWrite<Kind> => write.kind === kind
  );
}

/** Returns a selector whose result keeps its identity while only other kinds of write change. */
export function createQueuedWritesSelector<Kind extends WriteKind>(kind: Kind) {
  return lruMemoize((state: QueueState) => selectQueuedWritesOfKind(state, kind), {
    resultEqualityCheck: shallowEqual,
  });
}

export function selectQueuedWrite<Kind extends WriteKind>(
  state: QueueState,
  kind: Kind,
  recordId: string
): QueuedWrite<Kind> | undefined {
  return selectQueuedWritesOfKind(state, kind).find((write) => write.recordId === recordId);
}
