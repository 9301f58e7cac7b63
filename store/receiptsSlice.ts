import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoreReceipt } from '@/types/api';

export type QueuedReceipt = StoreReceipt & { userId: string };

function omitReceipt(queue: QueuedReceipt[], { userId, receipt }: QueuedReceipt): QueuedReceipt[] {
  return queue.filter((entry) => entry.userId !== userId || entry.receipt !== receipt);
}

/** Receipts that the server has not accepted or refused yet. They are kept after a sign-out. */
export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState: [] as QueuedReceipt[],
  reducers: {
    receiptQueued: (queue, { payload }: PayloadAction<QueuedReceipt>) => [
      ...omitReceipt(queue, payload),
      payload,
    ],
    receiptDequeued: (queue, { payload }: PayloadAction<QueuedReceipt>) =>
      omitReceipt(queue, payload),
    receiptsDiscarded: (queue, { payload: userId }: PayloadAction<string>) =>
      queue.filter((entry) => entry.userId !== userId),
  },
});

export const { receiptQueued, receiptDequeued, receiptsDiscarded } = receiptsSlice.actions;

export function selectHasQueuedReceipt(state: {
  receipts: QueuedReceipt[];
  session: { userId: string | null };
}): boolean {
  return state.receipts.some(({ userId }) => userId === state.session.userId);
}
