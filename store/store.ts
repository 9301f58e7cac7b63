import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { audioDownloadsSlice } from '@/store/audioDownloadsSlice';
import { audioSettingsSlice } from '@/store/audioSettingsSlice';
import { clockSlice } from '@/store/clockSlice';
import { connectivitySlice } from '@/store/connectivitySlice';
import { downloadsSlice } from '@/store/downloadsSlice';
import { highlightsSlice } from '@/store/highlightsSlice';
import { notificationsSlice } from '@/store/notificationsSlice';
import { playbackSlice } from '@/store/playbackSlice';
import { preferencesSlice } from '@/store/preferencesSlice';
import { progressSlice } from '@/store/progressSlice';
import { receiptsSlice } from '@/store/receiptsSlice';
import { sessionSlice } from '@/store/sessionSlice';
import { shelfSlice } from '@/store/shelfSlice';
import { votesSlice } from '@/store/votesSlice';
import { writeQueueSlice } from '@/store/writeQueueSlice';

const rootReducer = combineSlices(
  audioDownloadsSlice,
  audioSettingsSlice,
  clockSlice,
  connectivitySlice,
  downloadsSlice,
  highlightsSlice,
  notificationsSlice,
  playbackSlice,
  preferencesSlice,
  progressSlice,
  receiptsSlice,
  sessionSlice,
  shelfSlice,
  votesSlice,
  writeQueueSlice
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;

export function createAppStore(preloadedState?: Partial<RootState>) {
  return configureStore({ reducer: rootReducer, preloadedState });
}

/** Calls `listener` whenever the selected value changes. Returns the unsubscribe function. */
export function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value) => void
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
