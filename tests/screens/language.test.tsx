import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createMemoryLayoutDirection } from '@/dev/standIns/memoryLayoutDirection';
import { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import { RELOAD_DELAY_MS } from '@/hooks/useDirectionSwitch';
import {
  advanceTime,
  emitAppStateChange,
  emitNetworkChange,
  setDeviceLanguages,
} from '@/tests/support/device';
import { createApiWithProfile, setProfile } from '@/tests/support/profile';
import { createProgress } from '@/tests/support/progress';
import { getButton, getTab } from '@/tests/support/queries';
import { renderApp, type RenderAppOptions } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';

jest.mock('expo-localization');

async function startApp(options: RenderAppOptions = {}) {
  const layoutDirection = createMemoryLayoutDirection('ltr');
  const reload = jest.spyOn(layoutDirection, 'reloadWithDirection');
  const services = { ...options.services, layoutDirection };
  const app = await renderApp({ url: '/settings', ...options, services });

  async function chooseLanguage(name: string) {
    await app.user.press(getButton('Language, English'));
    await app.user.press(screen.getByRole('radio', { name }));
    await advanceTime(RELOAD_DELAY_MS);
  }

  async function receiveArabicFromAnotherDevice() {
    setProfile(app.api, { language: 'ar' });
    await emitAppStateChange('active');
    await advanceTime(RELOAD_DELAY_MS);
  }

  return { ...app, reload, chooseLanguage, receiveArabicFromAnotherDevice };
}

beforeEach(() => setDeviceLanguages('en'));

describe('the first launch', () => {
  test("uses the first of the device's languages that the app has", async () => {
    setDeviceLanguages('fr', 'de', 'en');

    await startApp();

    expect(getButton('Sprache, Deutsch')).toBeOnTheScreen();
  });

  test("uses English when the app has none of the device's languages", async () => {
    setDeviceLanguages('fr');

    await startApp();

    expect(getButton('Language, English')).toBeOnTheScreen();
  });
});

describe('a language of the same direction', () => {
  test('changes the interface without a reload', async () => {
    const { chooseLanguage, reload } = await startApp();

    await chooseLanguage('Русский');

    expect(getButton('Язык, Русский')).toBeOnTheScreen();
    expect(reload).not.toHaveBeenCalled();
  });

  test('loads the cases in that language', async () => {
    const { api, chooseLanguage } = await startApp();
    await chooseLanguage('日本語');

    await act(async () => router.navigate('/library'));
    await advanceTime(50);

    expect(api.getRequests('GET /cases').at(-1)).toMatchObject({ query: { lang: 'ja' } });
  });

  test("overrides the device's language after a restart", async () => {
    const { chooseLanguage, restartApp } = await startApp();
    await chooseLanguage('Deutsch');

    await restartApp('/settings');

    expect(getButton('Sprache, Deutsch')).toBeOnTheScreen();
  });
});

describe('a language of the other direction', () => {
  test('reloads once and returns to the same screen', async () => {
    const { chooseLanguage, reload, restartApp } = await startApp();
    await chooseLanguage('العربية');

    await restartApp();
    await advanceTime(RELOAD_DELAY_MS);

    expect(reload.mock.calls).toEqual([['rtl']]);
    expect(getButton('اللغة, العربية')).toBeOnTheScreen();
  });

  test('does not reload again when the first reload had no effect', async () => {
    const { chooseLanguage, reload, restartApp } = await startApp();
    reload.mockResolvedValue();
    await chooseLanguage('العربية');

    await restartApp();
    await advanceTime(RELOAD_DELAY_MS);

    expect(reload).toHaveBeenCalledTimes(1);
  });

  test('does not reload while the state cannot be saved', async () => {
    const { chooseLanguage, reload } = await startApp();
    const multiSet = jest.mocked(AsyncStorage.multiSet);
    const storeEntries = multiSet.getMockImplementation()!;
    multiSet.mockImplementation((entries) =>
      entries.some(([key]) => key === 'store.preferences')
        ? Promise.reject(new Error('The disk is full.'))
        : storeEntries(entries)
    );

    await chooseLanguage('العربية');
    multiSet.mockImplementation(storeEntries);

    expect(reload).not.toHaveBeenCalled();
    expect(getButton('اللغة, العربية')).toBeOnTheScreen();
  });

  test('sends a queued write after the reload', async () => {
    const { api, chooseLanguage, restartApp } = await startApp({ isSignedIn: true });
    await emitNetworkChange(false);
    await chooseLanguage('العربية');

    await restartApp();

    expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'ar' } }]);
  });

  test("closes the sign-in screen before it reloads for the account's language", async () => {
    const api = createApiWithProfile({ language: 'ar' });
    const { restartApp } = await startApp({ api });
    await act(async () => router.push('/sign-in'));
    await signInWithEmail();
    await advanceTime(RELOAD_DELAY_MS);

    await restartApp();

    expect(getButton('اللغة, العربية')).toBeOnTheScreen();
  });

  test('waits with the reload until the app is in the foreground', async () => {
    const { api, reload } = await startApp({ isSignedIn: true });
    setProfile(api, { language: 'ar' });
    await emitAppStateChange('active');

    await emitAppStateChange('background');
    await advanceTime(RELOAD_DELAY_MS);

    expect(reload).not.toHaveBeenCalled();
  });

  test("returns to the reader's current chapter, not to the one that a link opened", async () => {
    const app = await startApp({ url: '/case/weekly-case?chapter=1', isSignedIn: true });
    app.api.setHandler('GET /progress', () => ({
      items: app.api.getRequests('PUT /progress').map(({ body }) => createProgress(body)),
    }));
    await app.user.press(getButton('Read chapter 3'));
    await app.receiveArabicFromAnotherDevice();

    await app.restartApp();
    await advanceTime(50);

    expect(screen.getByText('The first paragraph of chapter 3.')).toBeOnTheScreen();
  });

  test('restores the screens beneath the current one, without the launch link', async () => {
    const app = await startApp({ url: '/library', isSignedIn: true });
    await act(async () => router.push('/downloads'));
    await app.receiveArabicFromAnotherDevice();
    await app.restartApp('/case/weekly-case');

    await act(async () => router.back());

    expect(getTab('المكتبة')).toBeSelected();
    expect(router.canDismiss()).toBe(false);
  });

  test('restores the audio paused at its position', async () => {
    const audioPlayer = new SilentAudioPlayer();
    const app = await startApp({
      url: '/case/weekly-case',
      isSignedIn: true,
      services: { audioPlayer },
    });
    await app.user.press(screen.getAllByRole('button', { name: 'Listen' })[0]!);
    await advanceTime();
    await act(async () => audioPlayer.emitStatus('playing', 50));
    await app.receiveArabicFromAnotherDevice();

    await app.restartApp();

    expect(audioPlayer.current).toMatchObject({ startSec: 50, shouldPlay: false });
  });
});
