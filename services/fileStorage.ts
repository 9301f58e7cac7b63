import { Directory, DownloadTask, File, Paths } from 'expo-file-system';
import type { DownloadOptions, FileStorage } from '@/types/fileStorage';

/** Inside the document directory: the system may purge the cache directory at any time. */
const ROOT_DIRECTORY = 'downloads';

const getFile = (path: string) => new File(Paths.document, ROOT_DIRECTORY, path);
const getDirectory = (path: string) => new Directory(Paths.document, ROOT_DIRECTORY, path);
const getPartialFile = (path: string) => getFile(`${path}.partial`);
const getResumeDataFile = (path: string) => getFile(`${path}.resume`);

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Resolves with false if `signal` paused the task. Its resume data is then in storage. */
async function runTask(task: DownloadTask, path: string, signal?: AbortSignal): Promise<boolean> {
  if (signal?.aborted) return false;
  const pauseTask = () => task.pause();
  signal?.addEventListener('abort', pauseTask);
  try {
    deleteIfExists(getResumeDataFile(path));
    if (await (task.state === 'paused' ? task.resumeAsync() : task.downloadAsync())) return true;
    const { resumeData } = task.savable();
    if (resumeData) getResumeDataFile(path).write(resumeData);
    return false;
  } catch (error) {
    deleteIfExists(getPartialFile(path));
    throw error;
  } finally {
    signal?.removeEventListener('abort', pauseTask);
  }
}

async function downloadPartialFile(url: string, path: string, options: DownloadOptions) {
  const { signal, onProgress } = options;
  const partialFile = getPartialFile(path);
  const resumeDataFile = getResumeDataFile(path);
  const startDownload = () =>
    runTask(File.createDownloadTask(url, partialFile, { onProgress }), path, signal);

  if (!resumeDataFile.exists) return startDownload();
  const resumeData = await resumeDataFile.text();
  const pauseState = { url, fileUri: partialFile.uri, isDirectory: false, resumeData };
  // On iOS the resume data holds the original URL, whose signature may have expired.
  return runTask(DownloadTask.fromSavable(pauseState, { onProgress }), path, signal).catch(
    startDownload
  );
}

export const fileStorage: FileStorage = {
  async downloadFile(url, path, options = {}) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    const isComplete = await downloadPartialFile(url, path, options);
    if (!isComplete) throw new Error(`The download to "${path}" was aborted.`);
    await getPartialFile(path).move(file, { overwrite: true });
  },
  getFileUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  readText: (path) => getFile(path).text(),
  getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : 0;
  },
  getDirectorySize(path) {
    const directory = getDirectory(path);
    return directory.exists ? (directory.size ?? 0) : 0;
  },
  getAvailableBytes: () => Paths.availableDiskSpace,
  async deleteFile(path) {
    [getFile(path), getPartialFile(path), getResumeDataFile(path)].forEach(deleteIfExists);
  },
  deleteDirectory: async (path) => deleteIfExists(getDirectory(path)),
};
