import { nanoid } from '@reduxjs/toolkit';
import { getServerTime } from '@/store/clockSlice';
import type { DataContext } from '@/store/dataContext';
import {
  selectQueuedWrite,
  writeQueued,
  type WriteKind,
  type WritePayload,
} from '@/store/writeQueueSlice';
import { WRITE_HANDLERS } from '@/store/writes/handlers';

/** Returns server time, or 1 ms after the latest of `previousTimestamps` if that is later. */
export function createTimestamp(
  { store }: DataContext,
  ...previousTimestamps: (string | undefined)[]
): string {
  const lowerBoundsMs = previousTimestamps.map((time) => (time ? Date.parse(time) + 1 : 0));
  return new Date(Math.max(getServerTime(store.getState()), ...lowerBoundsMs)).toISOString();
}

/** Queues a write for the device's account. It is persisted at once and sent when possible. */
export function enqueueWrite<Kind extends WriteKind>(
  context: DataContext,
  kind: Kind,
  payload: WritePayload<Kind>
): void {
  const state = context.store.getState();
  const { userId } = state.session;
  if (userId === null) {
    throw new Error(`A write of kind "${kind}" requires an account, but userId is null.`);
  }
  const handler = WRITE_HANDLERS[kind];
  const recordId = handler.getRecordId(payload);
  const updatedAt = createTimestamp(
    context,
    handler.getStoredUpdatedAt?.(context, recordId),
    selectQueuedWrite(state, kind, recordId)?.updatedAt
  );
  context.store.dispatch(writeQueued({ id: nanoid(), userId, kind, recordId, payload, updatedAt }));
}
