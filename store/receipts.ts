import { hasErrorCode } from '@/api/errors';
import { createProfileQuery } from '@/api/profile';
import { postReceipt } from '@/api/subscriptions';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import type { DataContext } from '@/store/dataContext';
import { receiptDequeued, receiptQueued, type QueuedReceipt } from '@/store/receiptsSlice';
import { selectSignedInUserId } from '@/store/sessionSlice';
import type { ReceiptResult, StoreReceipt } from '@/types/api';

/** For several receipts, the outcome that comes first here is reported. */
const OUTCOMES_BY_PRIORITY = [
  'premium',
  'unsent',
  'pending',
  'otherAccount',
  'inactive',
  'invalid',
] as const;

export type ReceiptOutcome = (typeof OUTCOMES_BY_PRIORITY)[number];

function isAccountSignedIn({ store }: DataContext, userId: string): boolean {
  return selectSignedInUserId(store.getState()) === userId;
}

async function applyReceiptResult(context: DataContext, userId: string, result: ReceiptResult) {
  if (!isAccountSignedIn(context, userId)) return;
  const { api, queryCache } = context;
  const { queryKey } = createProfileQuery(api, userId);
  const profile = await queryCache.readQueryData(queryKey);
  // The subscription must show even if the refetch below fails.
  if (profile) await queryCache.saveQueryData(queryKey, { ...profile, ...result });
  await queryCache.refreshQueries();
}

/** Dequeues the receipt on a final response. Rejects, and keeps it, if the request failed. */
async function sendReceipt(context: DataContext, entry: QueuedReceipt): Promise<ReceiptOutcome> {
  // The request would carry another account's token.
  if (!isAccountSignedIn(context, entry.userId)) return 'unsent';
  try {
    const result = await postReceipt(context.api, entry);
    await applyReceiptResult(context, entry.userId, result);
    context.store.dispatch(receiptDequeued(entry));
    return result.premiumUntil ? 'premium' : 'inactive';
  } catch (error) {
    if (hasErrorCode(error, 'purchase_pending')) return 'pending';
    const isOwnedByAnother = hasErrorCode(error, 'purchase_owned_by_another_account');
    const isInvalid = hasErrorCode(error, 'invalid_receipt', 'invalid_request');
    if (!isOwnedByAnother && !isInvalid) throw error;
    context.store.dispatch(receiptDequeued(entry));
    return isOwnedByAnother ? 'otherAccount' : 'invalid';
  }
}

/** Persists the receipts and then sends them. `receipts` must not be empty. */
export async function submitReceipts(
  context: DataContext,
  userId: string,
  receipts: StoreReceipt[]
): Promise<ReceiptOutcome> {
  const entries = receipts.map((receipt) => ({ ...receipt, userId }));
  for (const entry of entries) context.store.dispatch(receiptQueued(entry));
  await context.saveState();

  const outcomes: ReceiptOutcome[] = [];
  for (const entry of entries) {
    outcomes.push(await sendReceipt(context, entry).catch(() => 'unsent' as const));
  }
  return OUTCOMES_BY_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? 'invalid';
}

/** Sends the signed-in account's queued receipts again, and shows each final outcome as a toast. */
export async function resendReceipts(context: DataContext): Promise<void> {
  for (const entry of context.store.getState().receipts) {
    const outcome = await sendReceipt(context, entry);
    if (outcome === 'premium') {
      showToast(i18n.t('premium.confirmed'));
    } else if (outcome !== 'pending' && outcome !== 'unsent') {
      showToast(i18n.t(`premium.notices.${outcome}.message`), 'danger');
    }
  }
}
