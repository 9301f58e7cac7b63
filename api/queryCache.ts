import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type DataTag, type QueryKey } from '@tanstack/react-query';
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

  /** Sets a query's data and resolves when it is in storage. Rejects if the disk is full. */
  async function writeQueryData<Data>(queryKey: DataTag<QueryKey, Data, Error>, data: Data) {
    queryClient.setQueryData<Data>(queryKey as QueryKey, data);
    await persister.persistQueryByKey(queryKey, queryClient);
  }

  return {
    queryClient,
    writeQueryData,

    /** For data that the server also holds: a full disk must not block the write queue. */
    async saveQueryData<Data>(queryKey: DataTag<QueryKey, Data, Error>, data: Data) {
      await writeQueryData(queryKey, data).catch(() => undefined);
    },

    /** Returns a query's data from memory or storage, without a request. */
    async readQueryData<Data>(queryKey: DataTag<QueryKey, Data, Error>) {
      return (
        queryClient.getQueryData<Data>(queryKey as QueryKey) ??
        (await persister.retrieveQuery<Data>(hashKey(queryKey)))
      );
    },

    /** Removes queries from storage, and from memory unless a mounted screen shows them. */
    async removeQueries(queryHashes: string[]) {
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryHash }) => queryHashes.includes(queryHash),
      });
      await removeStorageKeys(queryHashes.map(getStorageKey));
    },

    /** Fetches everything again under the current session. Cached data shows in the meantime. */
    async refreshQueries() {
      await queryClient.cancelQueries();
      await queryClient.invalidateQueries();
    },

    /** Removes every response but the retained ones. Mounted queries start to load again. */
    async clearQueries(retainedQueryKeys: QueryKey[]) {
      const retainedKeys = retainedQueryKeys.map((queryKey) => getStorageKey(hashKey(queryKey)));
      await queryClient.cancelQueries();
      const keys = await AsyncStorage.getAllKeys();
      await removeStorageKeys(
        keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX) && !retainedKeys.includes(key))
      );
      void queryClient.resetQueries();
    },
  };
}

/** The persister's documented key format. */
function getStorageKey(queryHash: string): string {
  return `${STORAGE_KEY_PREFIX}-${queryHash}`;
}

async function removeStorageKeys(keys: string[]): Promise<void> {
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

function parsePersistedQuery(json: string): PersistedQuery {
  const query: PersistedQuery = JSON.parse(json);
  // After the device clock is set back, a time in the future would keep the entry fresh.
  query.state.dataUpdatedAt = Math.min(query.state.dataUpdatedAt, Date.now());
  return query;
}
