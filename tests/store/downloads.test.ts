import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCasesQuery } from '@/api/cases';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { ACCOUNT_CASES, CHAPTERS, OLDER_CASE, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { getCaseDirectory, getMediaPath } from '@/lib/downloadPaths';
import { showToast } from '@/lib/toast';
import { DOWNLOAD_DELAY_MS, requestDownload, startDownloader } from '@/store/downloads/downloader';
import {
  clearDownloads,
  evictDownloads,
  MAX_QUERY_BYTES,
  MAX_UNSAVED_CASE_COUNT,
  selectRequestedCaseIds,
} from '@/store/downloads/removal';
import { contentStored, downloadRequested } from '@/store/downloadsSlice';
import { endSession } from '@/store/session';
import { tokenChanged } from '@/store/sessionSlice';
import { enqueueWrite } from '@/store/writes/enqueueWrite';
import { createDeferred } from '@/tests/support/deferred';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { startDataLayer, type StartOptions } from '@/tests/support/startDataLayer';

jest.mock('@/lib/toast');

const COVER_PATH = getMediaPath(WEEKLY_CASE.cover.imageUrl);
const WEEKLY_CHAPTER_IDS = WEEKLY_CASE.chapters.map(({ id }) => id);

const waitForDownloads = () => advanceTime(DOWNLOAD_DELAY_MS);

/** Starts the downloader with the case list loaded, before its first pass. */
async function startDownloads(options?: StartOptions) {
  const app = await startDataLayer(options);
  const { queryCache, api } = app.dataLayer;
  const fetchCaseList = () => queryCache.queryClient.fetchQuery(createCasesQuery(api, 'en'));
  await fetchCaseList();
  startDownloader(app.dataLayer);
  return { ...app, fetchCaseList, fileStorage: app.services.fileStorage };
}

/** Returns the second element of each stored query key that starts with `kind`. */
async function getStoredIds(kind: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(`query-["${kind}",`))
    .map((key) => JSON.parse(key.replace('query-', ''))[1]);
}

describe('downloading', () => {
  test("the week's release is stored without being opened", async () => {
    const { fileStorage } = await startDownloads();

    await waitForDownloads();

    expect(await getStoredIds('case')).toEqual([WEEKLY_CASE.id]);
    expect(await getStoredIds('chapter')).toEqual(WEEKLY_CHAPTER_IDS);
    expect(await getStoredIds('caseFile')).toEqual([WEEKLY_CASE.id]);
    expect(fileStorage.getFileUri(COVER_PATH)).not.toBeNull();
  });

  test('a guest requests no locked content', async () => {
    const { api } = await startDownloads({ isSignedIn: false });

    await waitForDownloads();

    expect(api.getRequests('GET /chapters/{chapter_id}')).toHaveLength(
      WEEKLY_CASE.freeChapterCount
    );
    expect(api.getRequests('GET /casefiles/{case_id}')).toEqual([]);
  });

  test('a case saved offline is stored on reconnect', async () => {
    const { dataLayer } = await startDownloads();
    await emitNetworkChange(false);
    enqueueWrite(dataLayer, 'shelf', { caseId: OLDER_CASE.id, isDeleted: false });
    await waitForDownloads();

    await emitNetworkChange(true);
    await waitForDownloads();

    expect(await getStoredIds('caseFile')).toContain(OLDER_CASE.id);
  });

  test('a current download causes no request', async () => {
    const { api, fetchCaseList } = await startDownloads();
    await waitForDownloads();

    await fetchCaseList();
    await waitForDownloads();

    expect(api.getRequests('GET /cases/{case_id}')).toHaveLength(1);
  });

  test('a correction is downloaded', async () => {
    const { api, fetchCaseList } = await startDownloads();
    await waitForDownloads();
    const correctedCase = { ...WEEKLY_CASE, revision: WEEKLY_CASE.revision + 1 };
    api.setHandler('GET /cases', () => ({ items: [correctedCase] }));
    api.setHandler('GET /cases/{case_id}', () => correctedCase);

    await fetchCaseList();
    await waitForDownloads();

    expect(api.getRequests('GET /chapters/{chapter_id}')).toHaveLength(
      2 * WEEKLY_CHAPTER_IDS.length
    );
  });

  test("an expired session keeps the account's chapters", async () => {
    const { dataLayer, fetchCaseList } = await startDownloads();
    await waitForDownloads();

    dataLayer.store.dispatch(tokenChanged(null));
    await fetchCaseList();
    await waitForDownloads();

    expect(await getStoredIds('chapter')).toEqual(WEEKLY_CHAPTER_IDS);
  });

  test('a full disk shows one message and keeps the write queue', async () => {
    const { api, dataLayer, fileStorage } = await startDownloads();
    jest.spyOn(fileStorage, 'getAvailableBytes').mockReturnValue(1_000_000);
    api.setHandler('PUT /shelf/{case_id}', () => createDeferred<never>().promise);
    await waitForDownloads();

    enqueueWrite(dataLayer, 'shelf', { caseId: OLDER_CASE.id, isDeleted: false });
    await waitForDownloads();

    expect(jest.mocked(showToast).mock.calls).toEqual([
      [expect.stringMatching(/enough storage/), 'danger'],
    ]);
    expect(await AsyncStorage.getItem('store.writeQueue')).toContain(OLDER_CASE.id);
  });
});

describe('clearing', () => {
  test("deletes the case's responses, media and directory", async () => {
    const { dataLayer, fileStorage } = await startDownloads();
    await waitForDownloads();
    const audioPath = `${getCaseDirectory(WEEKLY_CASE.id)}/audio.m4a`;
    await fileStorage.downloadFile('https://api.test/audio', audioPath);

    await clearDownloads(dataLayer, [WEEKLY_CASE.id]);

    expect(await getStoredIds('chapter')).toEqual([]);
    expect([COVER_PATH, audioPath].map(fileStorage.getFileUri)).toEqual([null, null]);
  });

  test('a cleared case is not downloaded again automatically', async () => {
    const { dataLayer, fetchCaseList } = await startDownloads();
    await waitForDownloads();
    await clearDownloads(dataLayer, [WEEKLY_CASE.id]);

    await fetchCaseList();
    await waitForDownloads();

    expect(await getStoredIds('chapter')).toEqual([]);
  });

  test('a cleared case is downloaded again when it is opened', async () => {
    const { dataLayer } = await startDownloads();
    await waitForDownloads();
    await clearDownloads(dataLayer, [WEEKLY_CASE.id]);

    requestDownload(dataLayer, WEEKLY_CASE.id);
    await waitForDownloads();

    expect(await getStoredIds('chapter')).toEqual(WEEKLY_CHAPTER_IDS);
  });
});

describe('eviction', () => {
  /** `case-0` is the least recently opened. */
  async function startWithOpenedCases(caseCount: number) {
    const app = await startDataLayer();
    await emitNetworkChange(false);
    for (let index = 0; index < caseCount; index++) {
      app.dataLayer.store.dispatch(downloadRequested({ caseId: `case-${index}`, timeMs: index }));
    }
    return app;
  }

  test('removes the least recently opened unsaved case, and no queued write', async () => {
    const { dataLayer, getState } = await startWithOpenedCases(MAX_UNSAVED_CASE_COUNT + 2);
    enqueueWrite(dataLayer, 'shelf', { caseId: 'case-0', isDeleted: false });
    enqueueWrite(dataLayer, 'vote', { caseId: 'case-1', optionId: 'storm' });

    await evictDownloads(dataLayer);

    expect(selectRequestedCaseIds(getState()).slice(-2)).toEqual(['case-2', 'case-0']);
    expect(getState().writeQueue).toHaveLength(2);
  });

  test('keeps the responses within their size limit', async () => {
    const { dataLayer, getState } = await startWithOpenedCases(2);
    for (const caseId of ['case-0', 'case-1']) {
      const querySizes = { [caseId]: MAX_QUERY_BYTES };
      dataLayer.store.dispatch(contentStored({ caseId, version: '1', querySizes, fileSizes: {} }));
    }

    await evictDownloads(dataLayer);

    expect(selectRequestedCaseIds(getState())).toEqual(['case-1']);
  });
});

describe('signing out', () => {
  test('deletes the downloads and keeps the cover thumbnails', async () => {
    const { dataLayer, fileStorage } = await startDownloads();
    await waitForDownloads();

    await endSession(dataLayer);

    expect(await getStoredIds('chapter')).toEqual([]);
    expect(fileStorage.getFileUri(COVER_PATH)).toBeNull();
    expect(fileStorage.getFileUri(getMediaPath(WEEKLY_CASE.cover.thumbnailUrl))).not.toBeNull();
  });

  test("keeps the case list, with a guest's access", async () => {
    const { dataLayer } = await startDownloads();

    await endSession(dataLayer);

    const { queryKey } = createCasesQuery(dataLayer.api, 'en');
    const caseList = await dataLayer.queryCache.readQueryData(queryKey);
    expect(caseList?.items.map(({ access }) => access.badge)).toEqual(
      ACCOUNT_CASES.map(() => 'free_preview')
    );
  });

  test('discards a chapter that was in flight', async () => {
    const api = new ApiStandIn();
    const response = createDeferred<(typeof CHAPTERS)[number]>();
    api.setHandler('GET /chapters/{chapter_id}', () => response.promise);
    const { dataLayer } = await startDownloads({ api });
    await waitForDownloads();

    await endSession(dataLayer);
    response.resolve(CHAPTERS[0]!);
    await advanceTime();

    expect(await getStoredIds('chapter')).toEqual([]);
  });
});
