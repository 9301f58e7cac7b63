import type { DataContext } from '@/store/dataContext';
import type { QueuedWrite, WriteKind, WritePayload } from '@/store/writeQueueSlice';

/** How one kind of write is identified and sent. The queue supplies ordering and retries. */
export type WriteHandler<Kind extends WriteKind> = {
  /** A newer write with the same record id replaces a queued one. */
  getRecordId: (payload: WritePayload<Kind>) => string;
  /** The `updatedAt` of the record as the server last sent it; a new write is stamped after it. */
  getStoredUpdatedAt?: (context: DataContext, recordId: string) => string | undefined;
  /**
   * Sends the write. Resolves with the function that stores the returned record on the device,
   * which the queue calls only if the account has not changed in the meantime.
   */
  sendWrite: (context: DataContext, write: QueuedWrite<Kind>) => Promise<() => Promise<void>>;
};
