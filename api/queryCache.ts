import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { QueryClient, type DataTag, type QueryKey } from '@tanstack/react-query';
import { isTransientError } from '@/api/errors';

/** Increase when a cached response no longer fits the app's types; older entries are dropped. */
const CACHE_FORMAT_VERSION = '1';
const STORAGE_KEY_PREFIX = 'query';
const MAX_RETRY_COUNT = 1;

export type QueryCache = ReturnType<typeof createQueryCache>;

/** Each query has its own storage key, which is read when the query is first used. */
export function createQueryCache() {
  const persister = experimental_createQueryPersister({
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      setItem: (key, value) => AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
      entries: readStorageEntries,
    },
    prefix: STORAGE_KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    deserialize: parsePersistedQuery,
  });

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        // Offline, a query must still read storage, and then fail instead of pausing.
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchOnWindowFocus: 'always',
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });

  return {
    queryClient,

    /** Sets a query's data, and resolves when it is in storage. */
    async saveQueryData<Data>(queryKey: DataTag<QueryKey, Data, Error>, data: Data) {
      queryClient.setQueryData<Data>(queryKey as QueryKey, data);
      // The server holds the same data, so a full disk must not block the write queue.
      await persister.persistQueryByKey(queryKey, queryClient).catch(() => undefined);
    },

    /** Fetches everything again under the current session. Cached data shows in the meantime. */
    async refreshQueries() {
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
    },

    /** Removes every response from memory and storage. Mounted queries start to load again. */
    async clearQueries() {
      await queryClient.cancelQueries();
      await persister.removeQueries();
      void queryClient.resetQueries();
    },
  };
}

async function readStorageEntries(): Promise<[string, string][]> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
  );
  return entries.map(([key, value]) => [key, value ?? '']);
}

function parsePersistedQuery(json: string): PersistedQuery {
  const query: PersistedQuery = JSON.parse(json);
  // After the device clock is set back, a time in the future would keep the entry fresh.
  query.state.dataUpdatedAt = Math.min(query.state.dataUpdatedAt, Date.now());
  return query;
}
