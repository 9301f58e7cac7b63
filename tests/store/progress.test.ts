import { SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { saveProgress, selectLatestProgress, selectProgress } from '@/store/progress';
import { startSession } from '@/store/session';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { createProgress } from '@/tests/support/progress';
import { startDataLayer } from '@/tests/support/startDataLayer';

const POSITION = { caseId: 'weekly-case', chapterIndex: 1, offset: 0.5 };
const EARLIER_TIME = '2027-01-10T12:00:00Z';

async function startGuestWithProgress() {
  const app = await startDataLayer({ isSignedIn: false });
  saveProgress(app.dataLayer, POSITION);
  return app;
}

test("a guest's progress survives a restart", async () => {
  const { stopApp } = await startGuestWithProgress();

  const { getState } = await startDataLayer(await stopApp());

  expect(selectProgress(getState(), POSITION.caseId)).toMatchObject(POSITION);
});

test('moving back keeps the furthest position', async () => {
  const { dataLayer, getState } = await startGuestWithProgress();

  saveProgress(dataLayer, { ...POSITION, chapterIndex: 0, offset: 0.9 });

  expect(selectProgress(getState(), POSITION.caseId)).toMatchObject({
    chapterIndex: 0,
    furthestChapterIndex: 1,
    furthestOffset: 0.5,
  });
});

test('moving back offline keeps the furthest position, also after a restart', async () => {
  const { dataLayer, api, stopApp } = await startDataLayer();
  api.isReachable = false;
  saveProgress(dataLayer, POSITION);
  saveProgress(dataLayer, { ...POSITION, chapterIndex: 0, offset: 0.9 });
  saveProgress(dataLayer, { ...POSITION, chapterIndex: 0, offset: 0.2 });

  const { getState } = await startDataLayer(await stopApp());

  expect(selectProgress(getState(), POSITION.caseId)).toMatchObject({
    offset: 0.2,
    furthestChapterIndex: 1,
    furthestOffset: 0.5,
  });
});

test('a furthest position reached offline is sent after the position, with its timestamp', async () => {
  const { dataLayer, api } = await startDataLayer();
  const earlierPosition = { ...POSITION, chapterIndex: 0 };
  await emitNetworkChange(false);
  saveProgress(dataLayer, POSITION);
  saveProgress(dataLayer, earlierPosition);

  await emitNetworkChange(true);

  const bodies = api.getRequests('PUT /progress').map(({ body }) => body);
  const updatedAt = bodies[0]?.updatedAt;
  expect(bodies).toEqual([
    { ...earlierPosition, updatedAt },
    { ...POSITION, updatedAt },
  ]);
});

test("progress made offline is not replaced by the server's on reconnect", async () => {
  const { dataLayer, api, getState } = await startDataLayer();
  const olderRecord = createProgress({ chapterIndex: 0, updatedAt: EARLIER_TIME });
  api.setHandler('GET /progress', () => ({ items: [olderRecord] }));
  await emitNetworkChange(false);
  saveProgress(dataLayer, POSITION);

  await emitNetworkChange(true);

  expect(getState().progress.stored[POSITION.caseId]).toMatchObject(POSITION);
});

test('the latest progress is that of the case read last, sent or not', async () => {
  const { dataLayer, getState } = await startDataLayer();
  saveProgress(dataLayer, POSITION);
  await advanceTime(1000);
  await emitNetworkChange(false);

  saveProgress(dataLayer, { ...POSITION, caseId: 'older-case' });

  expect(selectLatestProgress(getState())?.caseId).toBe('older-case');
});

test("another device's progress arrives on foreground", async () => {
  const { api, getState } = await startDataLayer();
  api.setHandler('GET /progress', () => ({ items: [createProgress({ chapterIndex: 3 })] }));

  await emitAppStateChange('active');

  expect(selectProgress(getState(), POSITION.caseId)?.chapterIndex).toBe(3);
});

test('a refetch does not hide a queued write', async () => {
  const { dataLayer, api, getState } = await startDataLayer();
  const olderRecord = createProgress({ chapterIndex: 3, updatedAt: EARLIER_TIME });
  api.setHandler('GET /progress', () => ({ items: [olderRecord] }));
  api.setHandler('PUT /progress', () => throwApiError(500, 'internal_error'));
  saveProgress(dataLayer, POSITION);

  await emitAppStateChange('active');

  expect(selectProgress(getState(), POSITION.caseId)).toMatchObject(POSITION);
});

test("a write that another device's supersedes shows the server's record", async () => {
  const { dataLayer, api, getState } = await startDataLayer();
  const laterRecord = createProgress({ chapterIndex: 3, updatedAt: '2027-01-11T12:00:05Z' });
  api.setHandler('PUT /progress', () => laterRecord);

  saveProgress(dataLayer, POSITION);
  await advanceTime();

  expect(selectProgress(getState(), POSITION.caseId)).toEqual(laterRecord);
});

describe("a guest's progress at sign-in", () => {
  test.each([
    ['none', []],
    [
      'an earlier position',
      [createProgress({ chapterIndex: 1, offset: 0.1, updatedAt: EARLIER_TIME })],
    ],
  ])('is sent when the account has %s', async (_, items) => {
    const { dataLayer, api } = await startGuestWithProgress();
    api.setHandler('GET /progress', () => ({ items }));

    await startSession(dataLayer, SIGN_IN_RESULT);
    await advanceTime();

    expect(api.getRequests('PUT /progress')).toMatchObject([{ body: POSITION }]);
  });

  test("is discarded when the account's position is further", async () => {
    const { dataLayer, api, getState } = await startGuestWithProgress();
    const record = createProgress({ chapterIndex: 3, offset: 0, updatedAt: EARLIER_TIME });
    api.setHandler('GET /progress', () => ({ items: [record] }));

    await startSession(dataLayer, SIGN_IN_RESULT);
    await advanceTime();

    expect(selectProgress(getState(), POSITION.caseId)).toEqual(record);
    expect(api.getRequests('PUT /progress')).toEqual([]);
  });

  test('is merged at the next start when the connection drops', async () => {
    const { dataLayer, api, stopApp } = await startGuestWithProgress();
    api.isReachable = false;
    await startSession(dataLayer, SIGN_IN_RESULT);
    const restartOptions = await stopApp();
    api.isReachable = true;

    await startDataLayer(restartOptions);

    expect(api.getRequests('PUT /progress')).toMatchObject([{ body: POSITION }]);
  });
});
