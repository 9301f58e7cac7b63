import { DownloadTask, File } from 'expo-file-system';
import { fileStorage } from '@/services/fileStorage';

const FILE_URL = 'https://api.test/audio/1';
const PATH = 'cases/first/audio/1.m4a';
const createDownloadTask = jest.spyOn(File, 'createDownloadTask');
const restoreDownloadTask = jest.spyOn(DownloadTask, 'fromSavable');

/** Stands in for the transfer. Files and directories are those of the module's own Jest mock. */
function createTask(state: 'idle' | 'paused', transfer: () => File | null) {
  const runTransfer = async () => transfer();
  return {
    state,
    downloadAsync: runTransfer,
    resumeAsync: runTransfer,
    pause: jest.fn(),
    savable: () => ({ resumeData: '2' }),
  } as unknown as DownloadTask;
}

function writeWholeFile(uri: string) {
  const file = new File(uri);
  file.write('whole');
  return file;
}

/** The next download writes two bytes, and then calls `interrupt`. */
function interruptNextDownload(interrupt: () => void) {
  createDownloadTask.mockImplementationOnce((_, { uri }) =>
    createTask('idle', () => {
      new File(uri).write('wh');
      interrupt();
      return null;
    })
  );
}

function throwNetworkError(): never {
  throw new Error('Connection reset');
}

async function abortDownload() {
  const controller = new AbortController();
  interruptNextDownload(() => controller.abort());
  const download = fileStorage.downloadFile(FILE_URL, PATH, { signal: controller.signal });
  await expect(download).rejects.toThrow('aborted');
}

beforeEach(async () => {
  createDownloadTask.mockImplementation((_, { uri }) =>
    createTask('idle', () => writeWholeFile(uri))
  );
  restoreDownloadTask.mockImplementation(({ fileUri }) =>
    createTask('paused', () => writeWholeFile(fileUri))
  );
  await fileStorage.deleteDirectory('cases');
});

test('an abort pauses the task', async () => {
  await abortDownload();

  expect(createDownloadTask.mock.results[0]?.value.pause).toHaveBeenCalled();
});

test('a downloaded file can be read', async () => {
  await fileStorage.downloadFile(FILE_URL, PATH);

  expect(await fileStorage.readText(PATH)).toBe('whole');
  expect(fileStorage.getFileUri(PATH)).toMatch(/^file:.*\/1\.m4a$/);
});

test('the task receives the progress listener', async () => {
  const onProgress = jest.fn();

  await fileStorage.downloadFile(FILE_URL, PATH, { onProgress });

  expect(createDownloadTask.mock.lastCall?.[2]).toEqual({ onProgress });
});

test('a failed download leaves no file', async () => {
  interruptNextDownload(throwNetworkError);

  await expect(fileStorage.downloadFile(FILE_URL, PATH)).rejects.toThrow('Connection reset');

  expect(fileStorage.getDirectorySize('cases')).toBe(0);
});

test('an aborted download has no file at its path', async () => {
  await abortDownload();

  expect(fileStorage.getFileUri(PATH)).toBeNull();
});

test('an aborted download resumes with the new URL', async () => {
  await abortDownload();

  await fileStorage.downloadFile(`${FILE_URL}?renewed`, PATH);

  expect(restoreDownloadTask.mock.lastCall?.[0]).toMatchObject({
    url: `${FILE_URL}?renewed`,
    resumeData: '2',
  });
  expect(fileStorage.getDirectorySize('cases')).toBe(5);
});

test('a download that cannot resume starts again', async () => {
  await abortDownload();
  restoreDownloadTask.mockReturnValueOnce(createTask('paused', throwNetworkError));

  await fileStorage.downloadFile(FILE_URL, PATH);

  expect(await fileStorage.readText(PATH)).toBe('whole');
});

test('deleting a file discards its paused download', async () => {
  await abortDownload();

  await fileStorage.deleteFile(PATH);

  expect(fileStorage.getDirectorySize('cases')).toBe(0);
});
