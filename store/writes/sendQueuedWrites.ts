import { ApiError, hasErrorCode } from '@/api/errors';
import { fetchSchedule } from '@/api/schedule';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import type { DataContext } from '@/store/dataContext';
import { selectIsSignedIn } from '@/store/sessionSlice';
import {
  selectQueuedWrites,
  writeDequeued,
  writeRestamped,
  type QueuedWrite,
  type WriteKind,
} from '@/store/writeQueueSlice';
import { createTimestamp } from '@/store/writes/enqueueWrite';
import { WRITE_HANDLERS } from '@/store/writes/handlers';
import type { ErrorCode } from '@/types/api';

/** The only errors that drop a write, each with the key of the message that the reader gets. */
const PERMANENT_ERROR_MESSAGES = {
  case_not_found: 'sync.refused.unavailable',
  chapter_not_found: 'sync.refused.unavailable',
  option_not_found: 'sync.refused.optionRemoved',
  highlight_limit_reached: 'sync.refused.highlightLimit',
  invalid_request: 'sync.refused.invalid',
  request_too_large: 'sync.refused.invalid',
} as const satisfies Partial<Record<ErrorCode, string>>;

function isPermanentError(
  error: unknown
): error is ApiError & { code: keyof typeof PERMANENT_ERROR_MESSAGES } {
  return error instanceof ApiError && error.code in PERMANENT_ERROR_MESSAGES;
}

/** Sends the account's writes in order. Rejects at the first one that must be retried later. */
export async function sendQueuedWrites(context: DataContext): Promise<void> {
  const { store } = context;
  const restampedIds = new Set<string>();

  while (true) {
    await context.saveState();
    const [write] = selectQueuedWrites(store.getState());
    if (!write || !selectIsSignedIn(store.getState())) return;

    try {
      await sendWrite(context, write);
    } catch (error) {
      if (isPermanentError(error)) {
        store.dispatch(writeDequeued(write.id));
        showToast(i18n.t(PERMANENT_ERROR_MESSAGES[error.code]), 'danger');
      } else if (hasErrorCode(error, 'updated_at_in_future') && !restampedIds.has(write.id)) {
        restampedIds.add(write.id);
        await restampWrite(context, write);
      } else {
        throw error;
      }
    }
  }
}

async function sendWrite<Kind extends WriteKind>(context: DataContext, write: QueuedWrite<Kind>) {
  const storeRecord = await WRITE_HANDLERS[write.kind].sendWrite(context, write);
  if (context.store.getState().session.userId === write.userId) await storeRecord();
  context.store.dispatch(writeDequeued(write.id));
}

async function restampWrite(context: DataContext, { id, kind, recordId }: QueuedWrite) {
  // The refusal shows that the clock offset is wrong.
  await fetchSchedule(context.api);
  const storedUpdatedAt = WRITE_HANDLERS[kind].getStoredUpdatedAt?.(context, recordId);
  context.store.dispatch(
    writeRestamped({ id, updatedAt: createTimestamp(context, storedUpdatedAt) })
  );
}
