import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { SCHEDULE, SERVER_TIME } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { MAX_RETRY_DELAY_MS } from '@/lib/backoff';
import { showToast } from '@/lib/toast';
import { saveProgress, selectProgress } from '@/store/progress';
import { createDeferred } from '@/tests/support/deferred';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { createProgress } from '@/tests/support/progress';
import { startDataLayer } from '@/tests/support/startDataLayer';
import type { ReadingProgress } from '@/types/api';

jest.mock('@/lib/toast');

const POSITION = { caseId: 'weekly-case', chapterIndex: 2, offset: 0.25 };
const OTHER_POSITION = { ...POSITION, caseId: 'older-case' };

function getSentBodies(api: ApiStandIn) {
  return api.getRequests('PUT /progress').map((request) => request.body);
}

async function startOffline() {
  const app = await startDataLayer();
  await emitNetworkChange(false);
  return app;
}

describe('sending', () => {
  test('a write is sent, stored and dequeued', async () => {
    const { dataLayer, getState } = await startDataLayer();

    saveProgress(dataLayer, POSITION);
    await advanceTime();

    expect(getState().progress.stored['weekly-case']).toMatchObject(POSITION);
    expect(getState().writeQueue).toEqual([]);
  });

  test('offline writes are sent in order on reconnect', async () => {
    const { dataLayer, api } = await startOffline();
    saveProgress(dataLayer, POSITION);
    saveProgress(dataLayer, OTHER_POSITION);

    await emitNetworkChange(true);

    expect(getSentBodies(api)).toMatchObject([POSITION, OTHER_POSITION]);
  });

  test('a newer write replaces an unsent one for the same record', async () => {
    const { dataLayer, api } = await startOffline();
    saveProgress(dataLayer, POSITION);
    saveProgress(dataLayer, { ...POSITION, offset: 0.75 });

    await emitNetworkChange(true);

    expect(getSentBodies(api)).toMatchObject([{ offset: 0.75 }]);
  });

  test('a write survives a restart and is then sent', async () => {
    const { dataLayer, api, stopApp } = await startOffline();
    saveProgress(dataLayer, POSITION);

    await startDataLayer(await stopApp());

    expect(getSentBodies(api)).toMatchObject([POSITION]);
  });

  test('a write is sent on foreground without waiting for the backoff', async () => {
    const { dataLayer, api } = await startDataLayer();
    api.isReachable = false;
    saveProgress(dataLayer, POSITION);
    await advanceTime();
    api.isReachable = true;

    await emitAppStateChange('active');

    expect(getSentBodies(api)).toMatchObject([POSITION]);
  });

  test('a record that changes while its write is in flight is sent again', async () => {
    const { dataLayer, api } = await startDataLayer();
    const response = createDeferred<ReadingProgress>();
    api.setHandler('PUT /progress', () => response.promise);
    saveProgress(dataLayer, POSITION);
    await advanceTime();
    api.resetHandler('PUT /progress');

    saveProgress(dataLayer, { ...POSITION, offset: 0.75 });
    response.resolve(createProgress(POSITION));
    await advanceTime();

    expect(getSentBodies(api)).toMatchObject([{ offset: 0.25 }, { offset: 0.75 }]);
  });
});

describe('failures', () => {
  test('a write whose response was lost is replayed unchanged', async () => {
    const { dataLayer, api } = await startDataLayer();
    api.setHandler('PUT /progress', () => Promise.reject(new Error('Connection reset')));
    saveProgress(dataLayer, POSITION);
    await advanceTime();
    api.resetHandler('PUT /progress');

    await advanceTime(MAX_RETRY_DELAY_MS);

    const [firstBody, ...replayedBodies] = getSentBodies(api);
    expect(replayedBodies).toEqual([firstBody]);
  });

  test.each([
    [500, 'internal_error'],
    [429, 'rate_limited'],
    [404, 'not_found'],
  ] as const)('%i %s keeps the write', async (status, code) => {
    const { dataLayer, api, getState } = await startDataLayer();
    api.setHandler('PUT /progress', () => throwApiError(status, code));

    saveProgress(dataLayer, POSITION);
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(getState().writeQueue).toHaveLength(1);
  });

  test('a 200 response that is not a record keeps the write', async () => {
    const { dataLayer, api, getState } = await startDataLayer();
    api.setHandler('PUT /progress', () => ({ login: 'required' }) as never);

    saveProgress(dataLayer, POSITION);
    await advanceTime();

    expect(getState().writeQueue).toHaveLength(1);
  });

  test('retries back off during an outage', async () => {
    const { dataLayer, api } = await startDataLayer();
    api.setHandler('PUT /progress', () => throwApiError(500, 'internal_error'));
    saveProgress(dataLayer, POSITION);

    await advanceTime(MAX_RETRY_DELAY_MS);

    // With the shortest jitter, the attempts are at 0, 1, 3, 7, 15 and 31 s.
    expect(getSentBodies(api).length).toBeLessThanOrEqual(6);
  });

  test('a new write does not shorten the backoff', async () => {
    const { dataLayer, api } = await startDataLayer();
    api.setHandler('PUT /progress', () => throwApiError(500, 'internal_error'));
    saveProgress(dataLayer, POSITION);
    await advanceTime();

    saveProgress(dataLayer, OTHER_POSITION);
    await advanceTime();

    expect(getSentBodies(api)).toHaveLength(1);
  });

  test('a failing fetch does not block a write', async () => {
    const { dataLayer, api } = await startOffline();
    api.setHandler('GET /progress', () => throwApiError(500, 'internal_error'));
    saveProgress(dataLayer, POSITION);

    await emitNetworkChange(true);

    expect(getSentBodies(api)).toMatchObject([POSITION]);
  });

  test('a refused write is reverted and reported', async () => {
    const { dataLayer, api, getState } = await startDataLayer();
    api.setHandler('PUT /progress', () => throwApiError(404, 'case_not_found'));

    saveProgress(dataLayer, POSITION);
    await advanceTime();

    expect(selectProgress(getState(), POSITION.caseId)).toBeUndefined();
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('wasn’t saved'), 'danger');
  });

  test('a refused write does not block the writes after it', async () => {
    const { dataLayer, api, getState } = await startOffline();
    api.setHandler('PUT /progress', ({ body }) =>
      body.caseId === POSITION.caseId ? throwApiError(404, 'case_not_found') : createProgress(body)
    );
    saveProgress(dataLayer, POSITION);
    saveProgress(dataLayer, OTHER_POSITION);

    await emitNetworkChange(true);

    expect(getState().progress.stored['older-case']).toMatchObject(OTHER_POSITION);
  });

  test('a full disk shows a message, and the write is saved at the next attempt', async () => {
    const { dataLayer, api, stopApp } = await startOffline();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    saveProgress(dataLayer, POSITION);
    await dataLayer.saveState();
    await startDataLayer(await stopApp());

    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Free up'), 'danger');
    expect(getSentBodies(api)).toMatchObject([POSITION]);
  });
});

describe('timestamps', () => {
  test('a write is stamped with server time when the device clock is a day ahead', async () => {
    const { dataLayer, api } = await startDataLayer({ deviceTime: '2027-01-12T12:00:00Z' });

    saveProgress(dataLayer, POSITION);
    await advanceTime();

    expect(getSentBodies(api)).toMatchObject([{ updatedAt: SERVER_TIME }]);
  });

  test('a write is stamped 1 ms after a stored record that is ahead of server time', async () => {
    const api = new ApiStandIn();
    const record = createProgress({ updatedAt: '2027-01-11T12:00:30.000Z' });
    api.setHandler('GET /progress', () => ({ items: [record] }));
    const { dataLayer } = await startDataLayer({ api });

    saveProgress(dataLayer, POSITION);
    await advanceTime();

    expect(getSentBodies(api)).toMatchObject([{ updatedAt: '2027-01-11T12:00:30.001Z' }]);
  });

  test('a timestamp in the future is replaced once, with fresh server time', async () => {
    const { dataLayer, api } = await startDataLayer();
    const serverTime = '2027-01-10T12:00:00.000Z';
    api.setHandler('GET /schedule', () => ({ ...SCHEDULE, serverTime }));
    api.setHandler('PUT /progress', () => throwApiError(409, 'updated_at_in_future'));

    saveProgress(dataLayer, POSITION);
    await advanceTime();

    expect(getSentBodies(api).map((body) => body.updatedAt)).toEqual([SERVER_TIME, serverTime]);
  });
});
