import { AppState } from 'react-native';
import type { DataLayer } from '@/store/dataLayer';
import { subscribeToValue } from '@/store/store';

/** Stays connected while the app is in the foreground with a network. Returns the stop function. */
export function startEventConnection({ store, eventConnection }: DataLayer): () => void {
  let isInBackground = AppState.currentState === 'background';

  function updateConnection(): void {
    if (!isInBackground && store.getState().connectivity.hasNetwork) {
      eventConnection.connect();
    } else {
      eventConnection.disconnect();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    isInBackground = status === 'background';
    updateConnection();
  });
  const unsubscribeFromNetwork = subscribeToValue(
    store,
    (state) => state.connectivity.hasNetwork,
    updateConnection
  );
  const unsubscribeFromToken = subscribeToValue(
    store,
    (state) => state.session.token,
    eventConnection.sendSubscription
  );
  updateConnection();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromToken();
    eventConnection.disconnect();
  };
}
