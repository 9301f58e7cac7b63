import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { UNLOCK_RESULT } from '@/dev/standIns/api/caseFileData';
import { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import { advanceTime, emitAppStateChange } from '@/tests/support/device';
import { pressButton, pressElement } from '@/tests/support/interactions';
import { acceptReceipts, setSubscription } from '@/tests/support/premium';
import { setProfile } from '@/tests/support/profile';
import { createProgress } from '@/tests/support/progress';
import { getTab } from '@/tests/support/queries';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';

const START_TRIAL = 'Start 7-day free trial';

async function pressListenOnLockedCase(options?: RenderAppOptions) {
  const player = new SilentAudioPlayer();
  const app = await renderApp({
    url: '/case/older-case',
    isSignedIn: true,
    services: { audioPlayer: player },
    ...options,
  });
  acceptReceipts(app.api);
  await pressElement(screen.getAllByRole('button', { name: 'Listen' })[0]!);
  return { ...app, player };
}

async function confirmUnlock(api: ApiStandIn) {
  await pressButton('Use weekly unlock');
  setProfile(api, { weeklyUnlock: UNLOCK_RESULT.weeklyUnlock });
  await pressElement(screen.getAllByRole('button', { name: 'Use weekly unlock' }).at(-1)!);
}

test("the weekly unlock plays the case from the reader's position", async () => {
  const api = new ApiStandIn();
  const items = [createProgress({ caseId: 'older-case', chapterIndex: 1, offset: 0.25 })];
  api.setHandler('GET /progress', () => ({ items }));
  const { player, getPathname } = await pressListenOnLockedCase({ api });

  await confirmUnlock(api);

  expect(getPathname()).toBe('/player');
  expect(player.current).toMatchObject({
    uri: expect.stringContaining('older-case-chapter-2'),
    startSec: 50,
    shouldPlay: true,
  });
});

test('a purchase plays the case', async () => {
  const { player, getPathname } = await pressListenOnLockedCase();

  await pressButton(START_TRIAL);

  expect(getPathname()).toBe('/player');
  expect(player.current?.shouldPlay).toBe(true);
});

test('a purchase is confirmed over the Player', async () => {
  await pressListenOnLockedCase();

  await pressButton(START_TRIAL);

  expect(screen.getByText(/Your purchase is confirmed/)).toBeOnTheScreen();
});

test('the Player minimizes to the reader, not to the Paywall', async () => {
  const { getPathname } = await pressListenOnLockedCase();
  await pressButton(START_TRIAL);

  await pressButton('Minimize player');

  expect(getPathname()).toBe('/case/older-case');
});

test('the case plays after a guest signs in and unlocks it', async () => {
  const { api, player } = await pressListenOnLockedCase({ isSignedIn: false });
  await pressButton('Create free account');
  await signInWithEmail();

  await confirmUnlock(api);

  expect(player.current?.shouldPlay).toBe(true);
});

test('access that opens behind the terms plays only on the return to the Paywall', async () => {
  const { api, player } = await pressListenOnLockedCase();
  await pressElement(screen.getByRole('link', { name: 'Terms' }));
  setSubscription(api);
  await emitAppStateChange('background');
  await emitAppStateChange('active');
  await advanceTime(10);
  expect(player.current).toBeNull();

  await pressButton('Back');

  expect(player.current?.shouldPlay).toBe(true);
});

describe('after the Paywall is closed without access', () => {
  async function closeListenPaywall() {
    const app = await pressListenOnLockedCase();
    await pressButton('Close');
    return app;
  }

  test('the reader returns without audio', async () => {
    const { player, getPathname } = await closeListenPaywall();

    expect(getPathname()).toBe('/case/older-case');
    expect(player.current).toBeNull();
  });

  test('a purchase from the case file starts no audio', async () => {
    const { player } = await closeListenPaywall();
    await act(async () => router.navigate('/case/older-case/file'));
    await advanceTime(50);
    await pressElement(getTab('Timeline'));
    await pressButton('Open every file with Premium');

    await pressButton(START_TRIAL);
    await pressButton('Continue');

    expect(player.current).toBeNull();
  });

  test('a purchase from Settings starts no audio', async () => {
    const { player } = await closeListenPaywall();
    await act(async () => router.navigate('/settings'));
    await pressButton(/^Subscription/);

    await pressButton(START_TRIAL);
    await pressButton('Continue');

    expect(player.current).toBeNull();
  });
});
