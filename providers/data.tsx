import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { getDeviceLanguage } from '@/lib/deviceLanguage';
import { i18n } from '@/lib/i18n';
import { startEventConnection } from '@/providers/eventLifecycle';
import { useServices } from '@/providers/services';
import { startSynchronization } from '@/providers/synchronizationLifecycle';
import { loadDataLayer, type DataLayer } from '@/store/dataLayer';
import { startAudioDownloader } from '@/store/downloads/audioDownloader';
import { startDownloader } from '@/store/downloads/downloader';
import { startWillSyncToasts } from '@/store/writes/willSyncToasts';

const DataLayerContext = createContext<DataLayer | null>(null);

/** Renders `children` once the store is restored from the device. It waits for no request. */
export function DataProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [dataLayer, setDataLayer] = useState<DataLayer | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    loadDataLayer(services).then(setDataLayer, (error) => {
      // The stored language is unknown, so the error screen uses the device's.
      void i18n.changeLanguage(getDeviceLanguage());
      setLoadError(error);
    });
  }, [services]);

  useEffect(() => (dataLayer ? startSynchronization(dataLayer) : undefined), [dataLayer]);
  useEffect(() => (dataLayer ? startEventConnection(dataLayer) : undefined), [dataLayer]);
  useEffect(() => (dataLayer ? startAudioDownloader(dataLayer) : undefined), [dataLayer]);
  useEffect(() => (dataLayer ? startDownloader(dataLayer) : undefined), [dataLayer]);
  useEffect(() => (dataLayer ? startWillSyncToasts(dataLayer.store) : undefined), [dataLayer]);

  // Starting with an empty store instead would overwrite the write queue in storage.
  if (loadError) throw loadError;
  if (!dataLayer) return null;
  return (
    <DataLayerContext value={dataLayer}>
      <StoreProvider store={dataLayer.store}>
        <QueryClientProvider client={dataLayer.queryCache.queryClient}>
          {children}
        </QueryClientProvider>
      </StoreProvider>
    </DataLayerContext>
  );
}

/** The returned object never changes, so reading it causes no render. */
export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) {
    throw new Error('useDataLayer must be called inside a DataProvider.');
  }
  return dataLayer;
}

export function useApi(): DataLayer['api'] {
  return useDataLayer().api;
}
