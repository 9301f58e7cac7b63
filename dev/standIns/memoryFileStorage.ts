import type { FileStorage } from '@/types/fileStorage';

export type MemoryFile = { uri: string; size: number; readText: () => Promise<string> };

type MemoryFileStorageOptions = {
  fetchFile: (url: string, path: string, signal?: AbortSignal) => Promise<MemoryFile>;
  files?: Map<string, MemoryFile>;
  onDelete?: (path: string) => Promise<unknown>;
};

const AVAILABLE_BYTES = 8_000_000_000;

/** A download reports progress once, at its end, and restarts after an abort. */
export function createMemoryFileStorage({
  fetchFile,
  files = new Map(),
  onDelete,
}: MemoryFileStorageOptions): FileStorage {
  const listPaths = (directory: string) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const getFileSize = (path: string) => files.get(path)?.size ?? 0;

  async function deleteFile(path: string): Promise<void> {
    files.delete(path);
    await onDelete?.(path);
  }

  return {
    async downloadFile(url, path, { signal, onProgress } = {}) {
      const file = await fetchFile(url, path, signal);
      if (signal?.aborted) throw new Error(`The download to "${path}" was aborted.`);
      files.set(path, file);
      onProgress?.({ bytesWritten: file.size, totalBytes: file.size });
    },
    getFileUri: (path) => files.get(path)?.uri ?? null,
    async readText(path) {
      const file = files.get(path);
      if (!file) throw new Error(`There is no file at "${path}".`);
      return file.readText();
    },
    getFileSize,
    getDirectorySize: (directory) =>
      listPaths(directory).reduce((total, path) => total + getFileSize(path), 0),
    getAvailableBytes: () => AVAILABLE_BYTES,
    deleteFile,
    async deleteDirectory(directory) {
      await Promise.all(listPaths(directory).map(deleteFile));
    },
  };
}
