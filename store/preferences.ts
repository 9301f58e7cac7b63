import * as v from 'valibot';
import { createProfileQuery, fetchProfile } from '@/api/profile';
import type { DataContext } from '@/store/dataContext';
import { preferencesChanged } from '@/store/preferencesSlice';
import { PreferencesSchema } from '@/store/schemas';
import { accountFound } from '@/store/sessionSlice';
import type { RootState } from '@/store/store';
import { selectQueuedWrite } from '@/store/writeQueueSlice';
import { enqueueWrite } from '@/store/writes/enqueueWrite';
import { PREFERENCES_RECORD_ID } from '@/store/writes/handlers';
import type { Preferences } from '@/types/api';

function selectUnsentChanges(state: RootState): Partial<Preferences> | undefined {
  return selectQueuedWrite(state, 'preferences', PREFERENCES_RECORD_ID)?.payload;
}

/** Only changed fields are sent, so that another device's changes to other fields survive. */
export function updatePreferences(context: DataContext, changes: Partial<Preferences>): void {
  const state = context.store.getState();
  context.store.dispatch(preferencesChanged(changes));
  if (state.session.userId !== null) {
    enqueueWrite(context, 'preferences', { ...selectUnsentChanges(state), ...changes });
  }
}

/** Fetches the profile and adopts its preferences, except for the fields with unsent changes. */
export async function pullProfile(context: DataContext, userId: string): Promise<void> {
  const { store, api, queryCache } = context;
  const profile = await fetchProfile(api);
  const state = store.getState();
  if (state.session.userId !== userId) return;
  store.dispatch(accountFound());
  store.dispatch(
    preferencesChanged({ ...v.parse(PreferencesSchema, profile), ...selectUnsentChanges(state) })
  );
  await queryCache.saveQueryData(createProfileQuery(api, userId).queryKey, profile);
}
