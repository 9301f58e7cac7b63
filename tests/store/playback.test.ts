import { AppState } from 'react-native';
import { createChapterAudio, URL_LIFETIME_MS } from '@/dev/standIns/api/audioData';
import { NEXT_RELEASE_AT, OLDER_CASE, WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { saveProgress, selectProgress } from '@/store/progress';
import { endSession } from '@/store/session';
import { createDeferred } from '@/tests/support/deferred';
import { advanceTime } from '@/tests/support/device';
import { AUDIO_ROUTE, startController } from '@/tests/support/playback';
import type { ChapterAudio } from '@/types/api';

jest.mock('@/lib/toast');

async function startPlaying(positionSec = 50) {
  const app = await startController();
  await app.openCase();
  await app.emitStatus('playing', positionSec);
  return app;
}

/** Moves the clock without running a timer, as on a locked Android phone. */
function skipTime(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

describe('position', () => {
  test('playback starts at the offset of the text', async () => {
    const { player, openCase } = await startController();

    await openCase(WEEKLY_CASE, { chapterIndex: 1, offset: 0.25 });

    expect(player.current).toMatchObject({
      startSec: 50,
      shouldPlay: true,
      metadata: { title: 'The West Landing', artist: 'The Dark Light' },
    });
  });

  test('a change of voice keeps the offset', async () => {
    const { controller, player } = await startPlaying(100);

    controller.setVoice('female');
    await advanceTime();

    expect(player.current).toMatchObject({
      uri: expect.stringContaining('-female'),
      startSec: 120,
    });
  });

  test('a skip stops at the start of the chapter', async () => {
    const { controller, player } = await startPlaying(10);

    controller.skipBy(-15);

    expect(player.current?.startSec).toBe(0);
  });

  test('a pause from the lock screen saves the reading progress', async () => {
    const { emitStatus, getState } = await startPlaying(1);

    await emitStatus('paused', 2);

    expect(selectProgress(getState(), 'weekly-case')).toMatchObject({ offset: 0.01 });
  });

  test.each([
    ['background', 0.25],
    ['active', undefined],
  ] as const)(
    'a tick in the app state %s saves the offset %s',
    async (appState, expectedOffset) => {
      AppState.currentState = appState;

      const { getState } = await startPlaying(50);

      expect(selectProgress(getState(), 'weekly-case')?.offset).toBe(expectedOffset);
    }
  );

  test('closing a paused player keeps what was read since', async () => {
    const { controller, dataLayer, getState } = await startPlaying();
    controller.pause();
    saveProgress(dataLayer, { caseId: 'weekly-case', chapterIndex: 2, offset: 0.5 });

    controller.close();

    expect(selectProgress(getState(), 'weekly-case')).toMatchObject({ chapterIndex: 2 });
  });
});

describe('at the end of a chapter', () => {
  test('the next one starts from a prefetched URL', async () => {
    const { api, player, emitStatus } = await startPlaying();
    api.isReachable = false;

    await emitStatus('ended');

    expect(player.current).toMatchObject({
      uri: expect.stringContaining('chapter-2'),
      shouldPlay: true,
    });
  });

  test('playback ends if it was the last', async () => {
    const { openCase, emitStatus, getPlayback } = await startController();
    await openCase(WEEKLY_CASE, { chapterIndex: 3, offset: 0 });

    await emitStatus('ended');

    expect(getPlayback()).toMatchObject({ chapterIndex: 3, status: 'ended' });
  });
});

describe('loading', () => {
  test('a failed stream continues from a new URL at the same position', async () => {
    const { player, emitStatus, getPlayback } = await startPlaying();
    const expiredUri = player.current?.uri;
    skipTime(URL_LIFETIME_MS);

    await emitStatus('failed');

    expect(player.current?.uri).not.toBe(expiredUri);
    expect(player.current).toMatchObject({ startSec: 50, shouldPlay: true });
    expect(getPlayback()?.status).toBe('buffering');
  });

  test('a second failure in a row is reported', async () => {
    const { emitStatus, getPlayback } = await startPlaying();

    await emitStatus('failed');
    await emitStatus('failed');

    expect(getPlayback()?.status).toBe('failed');
  });

  test('a resume from the lock screen renews a URL that expired during the pause', async () => {
    const { player, emitStatus } = await startPlaying();
    const expiredUri = player.current?.uri;
    await emitStatus('paused', 50);
    skipTime(URL_LIFETIME_MS);

    await emitStatus('playing', 50);

    expect(player.current?.uri).not.toBe(expiredUri);
  });

  test('a response that arrives after the player closed plays nothing', async () => {
    const { api, controller, player, openCase } = await startController();
    const response = createDeferred<ChapterAudio>();
    api.setHandler(AUDIO_ROUTE, () => response.promise);
    await openCase();

    controller.close();
    response.resolve(createChapterAudio('weekly-case-chapter-1'));
    await advanceTime();

    expect(player.current).toBeNull();
  });
});

describe('access', () => {
  test('a case that the server refuses is locked', async () => {
    const { api, openCase, getPlayback } = await startController();
    api.setHandler(AUDIO_ROUTE, () => throwApiError(403, 'full_access_required'));

    await openCase(OLDER_CASE);

    expect(getPlayback()?.status).toBe('locked');
  });

  test('a playing chapter continues past fullAccessUntil', async () => {
    const { emitStatus, getPlayback } = await startPlaying();
    jest.setSystemTime(new Date(NEXT_RELEASE_AT));

    await emitStatus('playing', 51);

    expect(getPlayback()?.status).toBe('playing');
  });

  test('the next chapter is locked after fullAccessUntil, offline too', async () => {
    const { api, player, emitStatus, getPlayback } = await startPlaying();
    jest.setSystemTime(new Date(NEXT_RELEASE_AT));
    api.isReachable = false;

    await emitStatus('ended');

    expect(getPlayback()).toMatchObject({ chapterIndex: 1, status: 'locked' });
    expect(player.current).toBeNull();
  });

  test('signing out stops playback', async () => {
    const { dataLayer, player, getPlayback } = await startPlaying();

    await endSession(dataLayer);

    expect(player.current).toBeNull();
    expect(getPlayback()).toBeNull();
  });
});

describe('the sleep timer', () => {
  test('pauses after its minutes without a JavaScript timer', async () => {
    const { controller, player } = await startPlaying();
    controller.setSleepTimer(5);
    player.emitStatus('playing', 51);

    skipTime(5 * 60_000);
    player.emitStatus('playing', 52);

    expect(player.current?.shouldPlay).toBe(false);
  });

  test('does not count a pause', async () => {
    const { controller, player } = await startPlaying();
    controller.setSleepTimer(5);
    player.emitStatus('paused', 51);

    skipTime(10 * 60_000);
    player.emitStatus('playing', 51);

    expect(controller.sleepRemainingMs.get()).toBe(5 * 60_000);
  });

  test('set to the end of the chapter leaves the next one paused', async () => {
    const { controller, player, emitStatus, getPlayback } = await startPlaying();
    controller.setSleepTimer('chapterEnd');

    await emitStatus('ended');

    expect(getPlayback()).toMatchObject({ chapterIndex: 1, status: 'paused', sleepTimer: null });
    expect(player.current?.shouldPlay).toBe(false);
  });
});

describe('after a restart', () => {
  test('the voice and the speed are remembered', async () => {
    const { controller, stopApp } = await startController();
    controller.setVoice('female');
    controller.setSpeed(1.5);
    const { player, openCase } = await startController(await stopApp());

    await openCase();

    expect(player.current).toMatchObject({ uri: expect.stringContaining('-female'), speed: 1.5 });
  });

  test('suspended playback is paused at its position', async () => {
    const { controller, stopApp } = await startPlaying();
    await controller.suspendForReload();

    const { player, getPlayback } = await startController(await stopApp());

    expect(getPlayback()?.status).toBe('paused');
    expect(player.current).toMatchObject({ startSec: 50, shouldPlay: false });
  });
});
