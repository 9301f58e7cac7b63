import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus } from 'react-native';
import { getServerTime, getServerTimeAfterSleep, serverTimeSet } from '@/store/clockSlice';
import { networkChanged, selectIsOffline } from '@/store/connectivitySlice';
import type { DataLayer } from '@/store/dataLayer';
import { subscribeToValue } from '@/store/store';

/** Synchronizes at start, on reconnect and on foreground. Returns the function that stops it. */
export function startSynchronization({ store, synchronizer }: DataLayer): () => void {
  function handleAppStateChange(status: AppStateStatus): void {
    const isActive = status === 'active';
    const estimateServerTime = isActive ? getServerTimeAfterSleep : getServerTime;
    store.dispatch(serverTimeSet(estimateServerTime(store.getState())));
    focusManager.setFocused(isActive);
    if (isActive) synchronizer.synchronizeNow();
  }

  // The API's own responses show reachability, so NetInfo need not probe a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setOnline(true);
  const unsubscribeFromStore = subscribeToValue(store, selectIsOffline, (isOffline) =>
    onlineManager.setOnline(!isOffline)
  );
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    store.dispatch(networkChanged(isConnected !== false))
  );
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  synchronizer.synchronizeNow();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
    synchronizer.stop();
  };
}
