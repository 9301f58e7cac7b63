import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { createChapterAudio } from '@/dev/standIns/api/audioData';
import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import * as readHereModule from '@/hooks/player/useReadHere';
import { i18n } from '@/lib/i18n';
import { advanceTime, emitAppStateChange } from '@/tests/support/device';
import { AUDIO_ROUTE } from '@/tests/support/playback';
import { createApiWithProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';
import type { AudioPlayerStatus } from '@/types/audioPlayer';

async function pressListen(options?: RenderAppOptions) {
  const player = new SilentAudioPlayer();
  const app = await renderApp({
    url: '/case/weekly-case',
    isSignedIn: true,
    services: { audioPlayer: player },
    ...options,
  });
  async function press(name: string, role = 'button') {
    await app.user.press(screen.getAllByRole(role, { name })[0]!);
    await advanceTime();
  }
  async function emitStatus(state: AudioPlayerStatus['state'], positionSec: number) {
    await act(async () => player.emitStatus(state, positionSec));
    await advanceTime();
  }
  await press(i18n.t('player.listen'));
  return { ...app, player, press, emitStatus };
}

test('Listen plays the chapter that is open in the reader', async () => {
  const { player } = await pressListen({ url: '/case/weekly-case?chapter=1' });

  expect(screen.getByText('Chapter 2 of 4')).toBeOnTheScreen();
  expect(player.current).toMatchObject({
    uri: expect.stringContaining('chapter-2'),
    shouldPlay: true,
  });
});

test('the pause button is busy while the audio buffers', async () => {
  await pressListen();

  expect(getButton('Pause')).toBeBusy();
});

test('a tick updates the seek bar without rendering the Player', async () => {
  const { emitStatus } = await pressListen();
  await emitStatus('playing', 1);
  // The Player calls this hook once in each render.
  const useReadHere = jest.spyOn(readHereModule, 'useReadHere');

  await emitStatus('playing', 8);

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:08 of 3:20' });
  expect(useReadHere).not.toHaveBeenCalled();
});

test('a speed option changes the speed', async () => {
  const { player, press } = await pressListen();

  await press('1.5×', 'radio');

  expect(player.current?.speed).toBe(1.5);
});

test.each([
  ['Voice', 'Female voice', '-female'],
  ['Chapters', 'The Report', 'chapter-3'],
])('the %s sheet plays the chosen option', async (sheetName, optionName, expectedUriPart) => {
  const { player, press } = await pressListen();
  await press(sheetName);

  await press(optionName, 'radio');

  expect(player.current?.uri).toContain(expectedUriPart);
});

test('the sleep timer shows the minutes left', async () => {
  const { press } = await pressListen();
  await press('Sleep timer');

  await press('30 minutes', 'radio');

  expect(screen.getByText('30 min left')).toBeOnTheScreen();
});

test('Read here opens the text at the position of the audio', async () => {
  const { api, press, emitStatus } = await pressListen();
  await press('Next chapter');
  await emitStatus('playing', 100);

  await press('Read here');

  expect(api.getRequests('PUT /progress').at(-1)?.body).toMatchObject({ offset: 0.5 });
  expect(screen.getByText('The first paragraph of chapter 2.')).toBeOnTheScreen();
});

test.each(['/', '/case/weekly-case/file'] as const)('the mini player shows at %s', async (url) => {
  const { emitStatus } = await pressListen();
  await emitStatus('playing', 88);

  await act(async () => router.navigate(url));

  expect(screen.getByText('1:52 left · 1×')).toBeOnTheScreen();
});

test('closing the mini player stops playback', async () => {
  const { player, press } = await pressListen();
  await press('Minimize player');

  await press('Stop listening');

  expect(player.current).toBeNull();
  expect(screen.queryByRole('button', { name: /^Open player/ })).toBeNull();
});

test('Try again continues a failed stream at the same position', async () => {
  const { api, player, press, emitStatus } = await pressListen();
  await emitStatus('playing', 50);
  api.setHandler(AUDIO_ROUTE, () => throwApiError(404, 'chapter_not_found'));
  await emitStatus('failed', 0);
  api.resetHandler(AUDIO_ROUTE);

  await press('Try again');

  expect(player.current).toMatchObject({ startSec: 50, shouldPlay: true });
});

test('a case without audio in its language plays in English on request', async () => {
  const api = createApiWithProfile({ language: 'de' });
  api.setHandler('GET /cases/{case_id}', ({ query }) => ({
    ...WEEKLY_CASE,
    language: query.lang === 'de' ? 'de' : 'en',
  }));
  const { player, press } = await pressListen({ api });

  await press(i18n.t('player.notInLanguage.action'));

  expect(player.current?.shouldPlay).toBe(true);
});

test('a case without audio says so', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /cases/{case_id}', () => ({ ...WEEKLY_CASE, audioLanguages: [] }));

  await pressListen({ api });

  expect(screen.getByText('No narration yet')).toBeOnTheScreen();
});

test('Listen on a locked case opens the Paywall', async () => {
  const { getPathname } = await pressListen({
    url: '/case/older-case',
  });

  expect(getPathname()).toBe('/paywall');
});

describe('a chapter that the server has locked', () => {
  async function listenUntilLocked() {
    const api = new ApiStandIn();
    api.setHandler(AUDIO_ROUTE, () => throwApiError(403, 'full_access_required'));
    const app = await pressListen({ api });
    /** Returning to the foreground reloads the case list, as an unlock or a purchase does. */
    async function grantAccess() {
      api.setHandler(AUDIO_ROUTE, ({ path }) => createChapterAudio(String(path.chapter_id)));
      await emitAppStateChange('background');
      await emitAppStateChange('active');
      await advanceTime(10);
    }
    return { ...app, grantAccess };
  }

  test('plays when the case opens on the Paywall that the Player opened', async () => {
    const { player, press, grantAccess } = await listenUntilLocked();
    await press('Unlock listening');

    await grantAccess();

    expect(player.current).toMatchObject({ shouldPlay: true });
  });

  test('loads paused when the case opens after the Player was closed', async () => {
    const { player, press, grantAccess } = await listenUntilLocked();
    await press('Unlock listening');
    await press('Close');
    await press('Minimize player');

    await grantAccess();

    expect(screen.queryByText('The narration is locked')).toBeNull();
    expect(player.current).toMatchObject({ shouldPlay: false });
  });
});

test('the weekly case plays after a guest signs in at the gate', async () => {
  const { player, press } = await pressListen({ isSignedIn: false });
  await press('Create free account');

  await signInWithEmail();

  expect(player.current?.shouldPlay).toBe(true);
});

test('the Player says when nothing is playing', async () => {
  await renderApp({ url: '/player' });

  expect(screen.getByText('Nothing is playing')).toBeOnTheScreen();
});

test('downloaded audio shows on the Downloads screen', async () => {
  const { press } = await pressListen();
  await press('Download');
  await press('Done');

  await act(async () => router.navigate('/downloads'));

  expect(getButton(/^The Dark Light.*Audio is on this device/)).toBeOnTheScreen();
});

test('Remove audio offers the download again', async () => {
  const { press } = await pressListen();
  await press('Download');

  await press('Remove audio');

  expect(getButton('Download')).toBeOnTheScreen();
});
