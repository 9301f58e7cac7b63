import type { ApiClient } from '@/api/client';
import type { QueryCache } from '@/api/queryCache';
import type { AppStore } from '@/store/store';
import type { FileStorage } from '@/types/fileStorage';

/** What the functions that read, write and synchronize the reader's data operate on. */
export type DataContext = {
  store: AppStore;
  api: ApiClient;
  apiUrl: string;
  queryCache: QueryCache;
  fileStorage: FileStorage;
  /** Resolves with whether the current state is in storage. If it is not, the reader was told. */
  saveState: () => Promise<boolean>;
};
