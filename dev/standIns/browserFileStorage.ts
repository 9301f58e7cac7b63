import { createMemoryFileStorage, type MemoryFile } from '@/dev/standIns/memoryFileStorage';
import type { FileStorage } from '@/types/fileStorage';

const STORE_NAME = 'files';

type StoredFile = { path: string; blob: Blob };

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function createMemoryFile(blob: Blob): MemoryFile {
  return { uri: URL.createObjectURL(blob), size: blob.size, readText: () => blob.text() };
}

/** Keeps files in IndexedDB. They are listed in advance, because `getFileUri` is synchronous. */
export async function loadBrowserFileStorage(): Promise<FileStorage> {
  const openRequest = indexedDB.open('preview.fileStorage');
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
  const database = await waitForResult(openRequest);
  const openStore = () => database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  const storedFiles = await waitForResult<StoredFile[]>(openStore().getAll());

  return createMemoryFileStorage({
    files: new Map(storedFiles.map(({ path, blob }) => [path, createMemoryFile(blob)])),
    async fetchFile(url, path, signal) {
      // A response that was cached for an image element has no CORS headers.
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
      const blob = await response.blob();
      await waitForResult(openStore().put({ path, blob }));
      return createMemoryFile(blob);
    },
    onDelete: (path) => waitForResult(openStore().delete(path)),
  });
}
