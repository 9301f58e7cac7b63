import { revokeToken } from '@/api/auth';
import { hasErrorCode, ServerUnreachableError } from '@/api/errors';
import { deleteProfile } from '@/api/profile';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { clearAccountQueries } from '@/store/accountQueries';
import type { DataContext } from '@/store/dataContext';
import { deleteAccountFiles } from '@/store/downloads/removal';
import { updatePreferences } from '@/store/preferences';
import { receiptsDiscarded } from '@/store/receiptsSlice';
import {
  accountDataCleared,
  deletionResponseLost,
  signedIn,
  tokenChanged,
} from '@/store/sessionSlice';
import { writesDiscarded } from '@/store/writeQueueSlice';
import type { SignInResult } from '@/types/api';

async function clearAccountData(context: DataContext): Promise<void> {
  const { downloads } = context.store.getState();
  context.store.dispatch(accountDataCleared());
  await Promise.all([
    clearAccountQueries(context),
    deleteAccountFiles(context, downloads),
    context.saveState(),
  ]);
}

/** Resolves when the session is in storage and the mounted screens have the account's data. */
export async function startSession(
  context: DataContext,
  { userId, token, isNewAccount }: SignInResult
): Promise<void> {
  const { store, queryCache, saveState } = context;
  const previousUserId = store.getState().session.userId;
  // The previous account's unsent writes stay queued until it signs in again.
  if (previousUserId !== null && previousUserId !== userId) await clearAccountData(context);

  store.dispatch(signedIn({ userId, token }));
  if (isNewAccount) updatePreferences(context, store.getState().preferences);
  await Promise.all([queryCache.refreshQueries(), saveState()]);
}

async function discardSession(context: DataContext): Promise<void> {
  const { userId } = context.store.getState().session;
  if (userId !== null) context.store.dispatch(writesDiscarded(userId));
  await clearAccountData(context);
}

/** Discards the account's unsent writes and data. It works offline too. */
export async function endSession(context: DataContext): Promise<void> {
  const { token } = context.store.getState().session;
  // If this request fails, the token is still deleted from the device, its only holder.
  if (token !== null) revokeToken(context.api).catch(() => undefined);
  await discardSession(context);
}

async function discardDeletedAccount(context: DataContext): Promise<void> {
  const { userId } = context.store.getState().session;
  if (userId !== null) context.store.dispatch(receiptsDiscarded(userId));
  await discardSession(context);
}

/** The device keeps the account's data unless the server confirms the deletion. */
export async function deleteAccount(context: DataContext): Promise<void> {
  const { isDeletionUnconfirmed } = context.store.getState().session;
  try {
    await deleteProfile(context.api);
  } catch (error) {
    // `handleSessionExpiry` has already discarded the account.
    if (isDeletionUnconfirmed && hasErrorCode(error, 'session_expired')) return;
    if (error instanceof ServerUnreachableError) context.store.dispatch(deletionResponseLost());
    throw error;
  }
  await discardDeletedAccount(context);
}

/** After a deletion request without a response, `session_expired` confirms the deletion. */
export async function handleSessionExpiry(context: DataContext): Promise<void> {
  const { store, queryCache } = context;
  if (store.getState().session.isDeletionUnconfirmed) {
    await discardDeletedAccount(context);
    showToast(i18n.t('account.delete.done'));
  } else {
    store.dispatch(tokenChanged(null));
    showToast(i18n.t('sync.sessionExpired'));
    await queryCache.refreshQueries();
  }
}
