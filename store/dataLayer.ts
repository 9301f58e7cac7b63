import { createApiClient } from '@/api/client';
import { createEventConnection, type EventConnection } from '@/api/eventConnection';
import { createQueryCache } from '@/api/queryCache';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { serverTimeSet } from '@/store/clockSlice';
import { reachabilityChanged } from '@/store/connectivitySlice';
import type { DataContext } from '@/store/dataContext';
import { createStateSaver, loadState } from '@/store/persistence';
import { createServerEventHandler } from '@/store/serverEvents';
import { handleSessionExpiry } from '@/store/session';
import { selectSignedInUserId, tokenChanged } from '@/store/sessionSlice';
import { createAppStore, subscribeToValue, type AppStore } from '@/store/store';
import { createSynchronizer, type Synchronizer } from '@/store/synchronizer';
import type { Services } from '@/types/services';

type DataServices = Pick<
  Services,
  'apiUrl' | 'fileStorage' | 'httpAdapter' | 'openEventSocket' | 'tokenStorage'
>;

export type DataLayer = DataContext & {
  synchronizer: Synchronizer;
  eventConnection: EventConnection;
};

/** Restores the store from the device and connects it to the API. Sends no request itself. */
export async function loadDataLayer(services: DataServices): Promise<DataLayer> {
  const store = createAppStore(await loadState(services.tokenStorage));
  const queryCache = createQueryCache();
  const saveState = reportSaveFailures(createStateSaver(store, services.tokenStorage));
  const api = createApiClient({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    getToken: () => store.getState().session.token,
    onTokenRenewed: (token) => store.dispatch(tokenChanged(token)),
    onSessionExpired: () => void handleSessionExpiry(context),
    onReachabilityChange: (isReachable) => store.dispatch(reachabilityChanged(isReachable)),
    onServerTime: (serverTimeMs) => store.dispatch(serverTimeSet(serverTimeMs)),
  });
  const { apiUrl, fileStorage } = services;
  const context: DataContext = { store, api, apiUrl, queryCache, fileStorage, saveState };
  const synchronizer = createSynchronizer(context);
  const eventHandler = createServerEventHandler(context, synchronizer);
  const eventConnection = createEventConnection({
    baseUrl: services.apiUrl,
    openSocket: services.openEventSocket,
    getToken: () => store.getState().session.token,
    onEvent: eventHandler.handleEvent,
    onRecovered: eventHandler.scheduleContentRefresh,
  });

  store.subscribe(() => void saveState());
  subscribeSynchronizer(store, synchronizer);
  subscribeInterfaceLanguage(store);
  return { ...context, synchronizer, eventConnection };
}

/** The state stays in memory and is saved with the next change. Each outage shows one message. */
function reportSaveFailures(saveState: () => Promise<void>): () => Promise<boolean> {
  let isFailing = false;
  return async () => {
    try {
      await saveState();
      isFailing = false;
    } catch {
      if (!isFailing) showToast(i18n.t('sync.storageFull'), 'danger');
      isFailing = true;
    }
    return !isFailing;
  };
}

function subscribeSynchronizer(store: AppStore, synchronizer: Synchronizer): void {
  subscribeToValue(store, (state) => state.writeQueue, synchronizer.flushWrites);
  subscribeToValue(store, selectSignedInUserId, synchronizer.synchronizeNow);
  subscribeToValue(store, (state) => state.connectivity.hasNetwork, synchronizer.synchronizeNow);
  subscribeToValue(
    store,
    (state) => state.connectivity.isServerReachable,
    (isReachable) => (isReachable ? synchronizer.synchronizeNow() : synchronizer.synchronizeLater())
  );
}

function subscribeInterfaceLanguage(store: AppStore): void {
  const applyLanguage = () => void i18n.changeLanguage(store.getState().preferences.language);
  applyLanguage();
  subscribeToValue(store, (state) => state.preferences.language, applyLanguage);
}
