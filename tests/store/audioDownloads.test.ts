import { SUBSCRIPTION } from '@/dev/standIns/api/accountData';
import { createChapterAudio } from '@/dev/standIns/api/audioData';
import { NEXT_RELEASE_AT, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { getAudioDirectory } from '@/lib/downloadPaths';
import { audioDownloadChanged } from '@/store/audioDownloadsSlice';
import { removeAudioDownload, requestAudioDownload } from '@/store/downloads/audioDownloader';
import { endSession } from '@/store/session';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { startController } from '@/tests/support/playback';
import { createApiWithProfile } from '@/tests/support/profile';

jest.mock('@/lib/toast');

const CASE_ID = WEEKLY_CASE.id;

async function startApp(options?: Parameters<typeof startController>[0]) {
  const app = await startController(options);
  const { fileStorage } = app.services;
  const storeFile = fileStorage.downloadFile;
  const downloadFile = jest.spyOn(fileStorage, 'downloadFile');

  /** The first file completes. The second stops at its middle, until it is aborted. */
  function stallSecondFile() {
    downloadFile.mockImplementationOnce(storeFile).mockImplementationOnce(
      (url, path, options) =>
        new Promise((resolve, reject) => {
          options?.onProgress?.({ bytesWritten: 500_000, totalBytes: 1_000_000 });
          options?.signal?.addEventListener('abort', () => reject(new Error('Aborted')));
        })
    );
  }
  async function requestDownload(voiceIndex = 0) {
    await requestAudioDownload(
      app.dataLayer,
      WEEKLY_CASE,
      createChapterAudio('any').items[voiceIndex]!
    );
    await advanceTime();
  }
  async function setStatus(status: 'paused' | 'downloading') {
    app.dataLayer.store.dispatch(audioDownloadChanged({ caseId: CASE_ID, status }));
    await advanceTime();
  }
  return {
    ...app,
    downloadFile,
    stallSecondFile,
    requestDownload,
    setStatus,
    getDownload: () => app.getState().audioDownloads[CASE_ID],
    getStoredBytes: () => fileStorage.getDirectorySize(getAudioDirectory(CASE_ID)),
  };
}

test('downloaded audio plays offline after a restart', async () => {
  const { api, requestDownload, stopApp } = await startApp();
  await requestDownload();
  api.isReachable = false;
  const { player, openCase } = await startController(await stopApp());

  await openCase();

  expect(player.current?.uri).toBe(
    'file:///cases/weekly-case/audio/weekly-case-chapter-1-male.mp3'
  );
});

test('offline, the downloaded voice replaces the chosen one', async () => {
  const { api, controller, openCase, requestDownload, getPlayback } = await startApp();
  await requestDownload();
  controller.setVoice('female');
  api.isReachable = false;

  await openCase();

  expect(getPlayback()?.track?.voiceId).toBe('male');
});

test('downloaded audio is locked after fullAccessUntil', async () => {
  const { api, openCase, requestDownload, getPlayback } = await startApp();
  await requestDownload();
  jest.setSystemTime(new Date(NEXT_RELEASE_AT));
  api.isReachable = false;

  await openCase();

  expect(getPlayback()?.status).toBe('locked');
});

test('progress counts the bytes of all chapters', async () => {
  const { stallSecondFile, requestDownload, getDownload } = await startApp();
  stallSecondFile();

  await requestDownload();

  expect(getDownload()).toMatchObject({ status: 'downloading', percent: 37 });
});

test('a resumed download skips the stored chapters', async () => {
  const { stallSecondFile, requestDownload, setStatus, downloadFile, getDownload } =
    await startApp();
  stallSecondFile();
  await requestDownload();
  await setStatus('paused');
  downloadFile.mockClear();

  await setStatus('downloading');

  expect(downloadFile).toHaveBeenCalledTimes(3);
  expect(getDownload()?.status).toBe('complete');
});

test('a download continues when the network returns', async () => {
  const { stallSecondFile, requestDownload, getDownload } = await startApp();
  stallSecondFile();
  await requestDownload();
  await emitNetworkChange(false);

  await emitNetworkChange(true);

  expect(getDownload()?.status).toBe('complete');
});

test('a file that fails stops the download', async () => {
  const { downloadFile, requestDownload, getDownload } = await startApp();
  downloadFile.mockRejectedValueOnce(new Error('Status 500'));

  await requestDownload();

  expect(getDownload()?.status).toBe('failed');
});

test('a download that does not fit is refused', async () => {
  const { services, requestDownload, getDownload } = await startApp();
  jest.spyOn(services.fileStorage, 'getAvailableBytes').mockReturnValue(51_000_000);

  await requestDownload();

  expect(getDownload()?.status).toBe('storageFull');
});

test('a second download of a case replaces the first', async () => {
  const { requestDownload, getStoredBytes } = await startApp();
  await requestDownload(0);
  const expectedBytes = getStoredBytes();

  await requestDownload(1);

  expect(getStoredBytes()).toBe(expectedBytes);
});

test('downloaded audio plays offline for a renewing subscriber after fullAccessUntil', async () => {
  const api = createApiWithProfile({ premiumUntil: NEXT_RELEASE_AT, subscription: SUBSCRIPTION });
  const { player, openCase, requestDownload } = await startApp({ api });
  await requestDownload();
  jest.setSystemTime(new Date(NEXT_RELEASE_AT));
  api.isReachable = false;

  await openCase();

  expect(player.current?.uri).toMatch(/^file:/);
});

test('no signed URL is stored', async () => {
  const { requestDownload, getDownload } = await startApp();

  await requestDownload();

  expect(JSON.stringify(getDownload())).not.toContain('expires=');
});

test.each([
  ['removal', removeAudioDownload],
  ['signing out', endSession],
])('%s deletes the files and the record', async (_, deleteAudio) => {
  const { dataLayer, requestDownload, getDownload, getStoredBytes } = await startApp();
  await requestDownload();

  await deleteAudio(dataLayer, CASE_ID);

  expect(getStoredBytes()).toBe(0);
  expect(getDownload()).toBeUndefined();
});
