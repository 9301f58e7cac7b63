import AsyncStorage from '@react-native-async-storage/async-storage';
import { createChapterQuery } from '@/api/cases';
import { SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { saveProgress, selectLatestProgress } from '@/store/progress';
import { endSession, startSession } from '@/store/session';
import { selectIsSignedIn } from '@/store/sessionSlice';
import { createDeferred } from '@/tests/support/deferred';
import { advanceTime, emitNetworkChange } from '@/tests/support/device';
import { createProgress } from '@/tests/support/progress';
import { startDataLayer } from '@/tests/support/startDataLayer';
import type { ReadingProgress } from '@/types/api';

jest.mock('@/lib/toast');

const POSITION = { caseId: 'weekly-case', chapterIndex: 2, offset: 0.25 };
const OTHER_ACCOUNT = { ...SIGN_IN_RESULT, userId: 'user-2', token: 'token-of-user-2' };

describe('after the token expires with a write queued', () => {
  async function startWithExpiredToken() {
    const app = await startDataLayer();
    app.api.setHandler('PUT /progress', () => throwApiError(401, 'session_expired'));
    saveProgress(app.dataLayer, POSITION);
    await advanceTime();
    app.api.resetHandler('PUT /progress');
    return app;
  }

  test('the token is deleted and the write still shows', async () => {
    const { services, getState } = await startWithExpiredToken();

    expect(await services.tokenStorage.getToken()).toBeNull();
    expect(selectLatestProgress(getState())).toMatchObject(POSITION);
  });

  test('the same account sends the write, also after a restart', async () => {
    const { stopApp } = await startWithExpiredToken();
    const { dataLayer, api } = await startDataLayer(await stopApp());

    await startSession(dataLayer, { ...SIGN_IN_RESULT, token: 'token-2' });
    await advanceTime();

    expect(api.getRequests('PUT /progress')[1]).toMatchObject({ token: 'token-2', body: POSITION });
  });

  test('another account neither sees nor sends the write', async () => {
    const { dataLayer, api, getState } = await startWithExpiredToken();

    await startSession(dataLayer, OTHER_ACCOUNT);
    await advanceTime();

    expect(selectLatestProgress(getState())).toBeUndefined();
    expect(api.getRequests('PUT /progress')).toHaveLength(1);
  });

  test('the write is sent when its account returns after another one', async () => {
    const { dataLayer, api } = await startWithExpiredToken();
    await startSession(dataLayer, OTHER_ACCOUNT);
    await endSession(dataLayer);

    await startSession(dataLayer, SIGN_IN_RESULT);
    await advanceTime();

    expect(api.getRequests('PUT /progress')[1]).toMatchObject({ token: 'token-1', body: POSITION });
  });
});

describe('sign-out', () => {
  test('revokes the token and deletes it from the device', async () => {
    const { dataLayer, api, services } = await startDataLayer();

    await endSession(dataLayer);

    expect(api.getRequests('POST /auth/sign-out')).toMatchObject([{ token: 'token-1' }]);
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test('works when the server is unreachable', async () => {
    const { dataLayer, api, getState } = await startDataLayer();
    api.isReachable = false;

    await endSession(dataLayer);

    expect(selectIsSignedIn(getState())).toBe(false);
  });

  test("leaves none of the account's data in storage", async () => {
    const { dataLayer } = await startDataLayer();
    const chapterQuery = createChapterQuery(dataLayer.api, 'weekly-case-chapter-3');
    await dataLayer.queryCache.queryClient.prefetchQuery(chapterQuery);
    saveProgress(dataLayer, POSITION);
    await emitNetworkChange(false);
    saveProgress(dataLayer, { ...POSITION, caseId: 'older-case' });

    await endSession(dataLayer);

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toMatch(/user-1|weekly-case|older-case|example\.com/);
  });

  test('ignores the response to a write that was in flight', async () => {
    const { dataLayer, api, getState } = await startDataLayer();
    const response = createDeferred<ReadingProgress>();
    api.setHandler('PUT /progress', () => response.promise);
    saveProgress(dataLayer, POSITION);
    await advanceTime();

    await endSession(dataLayer);
    response.resolve(createProgress(POSITION));
    await advanceTime();

    expect(selectLatestProgress(getState())).toBeUndefined();
  });
});
