import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SIGN_IN_RESULT } from '@/dev/standIns/api/accountData';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { GUEST_CASES } from '@/dev/standIns/api/caseData';
import { FakePushService } from '@/dev/standIns/fakePushService';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { pressElement, signOut } from '@/tests/support/interactions';
import { createApiWithProfile, setProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';

const SETTINGS_LINK = { name: 'Open system settings' };

async function renderWithPrompt({
  isGranted = true,
  url = '/settings',
  isSignedIn = false,
  api = new ApiStandIn(),
} = {}) {
  const prompt = jest.fn(async () => isGranted);
  const pushService = new FakePushService(prompt);
  return {
    prompt,
    pushService,
    ...(await renderApp({ url, isSignedIn, api, services: { pushService } })),
  };
}

function getToggle() {
  return screen.getByRole('switch', { name: /New-case alerts/ });
}

describe('the toggle', () => {
  test('schedules one notification per release', async () => {
    const { pushService } = await renderWithPrompt();

    await pressElement(getToggle());

    expect(getToggle()).toBeChecked();
    expect(pushService.pendingNotifications).toMatchObject([{ title: 'Case 03 is open' }]);
  });

  test('cancels the notifications when turned off', async () => {
    const { pushService } = await renderWithPrompt();
    await pressElement(getToggle());

    await pressElement(getToggle());

    expect(pushService.pendingNotifications).toEqual([]);
  });

  test('stays off after a denial, with a link to the system settings', async () => {
    const { pushService } = await renderWithPrompt({ isGranted: false });
    const openSystemSettings = jest.spyOn(pushService, 'openSystemSettings');

    await pressElement(getToggle());
    await pressElement(screen.getByRole('link', SETTINGS_LINK));

    expect(getToggle()).not.toBeChecked();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('turns on when the reader returns from the system settings with the permission', async () => {
    const { pushService } = await renderWithPrompt({ isGranted: false });
    await pressElement(getToggle());
    await pressElement(screen.getByRole('link', SETTINGS_LINK));

    await pushService.setPermission(true);
    await emitAppStateChange('active');

    expect(getToggle()).toBeChecked();
  });

  test('reverts when the permission is revoked in the background', async () => {
    const { pushService } = await renderWithPrompt();
    await pressElement(getToggle());

    await pushService.setPermission(false);
    await emitAppStateChange('active');

    expect(getToggle()).not.toBeChecked();
    expect(screen.getByRole('link', SETTINGS_LINK)).toBeOnTheScreen();
  });

  test('shows the link when the permission was revoked while the app was closed', async () => {
    const { pushService, restartApp } = await renderWithPrompt();
    await pressElement(getToggle());

    await pushService.setPermission(false);
    await restartApp('/settings');

    expect(screen.getByRole('link', SETTINGS_LINK)).toBeOnTheScreen();
  });

  test('on a new device neither prompts nor changes an account that has alertsOn', async () => {
    const api = createApiWithProfile({ alertsOn: true });

    const { prompt } = await renderWithPrompt({ api, isSignedIn: true });

    expect(getToggle()).not.toBeChecked();
    expect(prompt).not.toHaveBeenCalled();
    expect(api.getRequests('PATCH /me')).toEqual([]);
  });
});

test('a change of language replaces the notifications', async () => {
  const { api, pushService } = await renderWithPrompt({ isSignedIn: true });
  await pressElement(getToggle());

  setProfile(api, { alertsOn: true, language: 'de' });
  await emitAppStateChange('active');

  expect(pushService.pendingNotifications).toMatchObject([{ title: 'Fall 03 ist geöffnet' }]);
});

describe('the bell', () => {
  test('turns the alerts on', async () => {
    await renderWithPrompt({ url: '/' });

    await pressElement(getButton('Turn on new-case alerts'));

    expect(getButton('Turn off new-case alerts')).toBeOnTheScreen();
  });

  test('offers the system settings after a denial', async () => {
    await renderWithPrompt({ url: '/', isGranted: false });

    await pressElement(getButton('Turn on new-case alerts'));

    expect(screen.getByRole('button', SETTINGS_LINK)).toBeOnTheScreen();
  });
});

describe('the device token', () => {
  test('is not sent while the alerts are off', async () => {
    const { api } = await renderWithPrompt();

    expect(api.getRequests('PUT /devices')).toEqual([]);
  });

  test('is registered when the alerts are turned on, and at each launch', async () => {
    const { api, restartApp } = await renderWithPrompt();

    await pressElement(getToggle());
    await restartApp();

    const body = { token: 'fake-device-token', platform: 'ios', language: 'en' };
    expect(api.getRequests('PUT /devices')).toMatchObject([{ body }, { body }]);
  });

  test('is registered for the account after sign-in', async () => {
    const { api } = await renderWithPrompt();
    setProfile(api, { alertsOn: true });
    await pressElement(getToggle());

    act(() => router.push('/sign-in'));
    await signInWithEmail();

    expect(api.getRequests('PUT /devices').at(-1)?.token).toBe(SIGN_IN_RESULT.token);
  });

  test('is registered for a guest after sign-out', async () => {
    const { api } = await renderWithPrompt({ isSignedIn: true });
    await pressElement(getToggle());

    await signOut();

    expect(api.getRequests('PUT /devices').map(({ token }) => token)).toEqual([
      SIGN_IN_RESULT.token,
      null,
    ]);
  });

  test('is deleted after a reconnect when the alerts were turned off offline', async () => {
    const { api } = await renderWithPrompt();
    await pressElement(getToggle());
    await emitNetworkChange(false);
    await pressElement(getToggle());

    await emitNetworkChange(true);

    expect(api.getRequests('DELETE /devices/{token}')).toMatchObject([
      { path: { token: 'fake-device-token' } },
    ]);
  });
});

describe('a tap on a notification', () => {
  test('that launches the app opens the newest case, above Home', async () => {
    const pushService = new FakePushService(async () => true);
    pushService.tapNotification();

    const { getPathname } = await renderApp({ services: { pushService } });
    await advanceTime(50);

    expect(getPathname()).toBe('/case/weekly-case');
    expect(router.canGoBack()).toBe(true);
  });

  test('opens a case that the cached list does not have yet', async () => {
    const api = new ApiStandIn();
    api.setHandler('GET /cases', () => ({ items: GUEST_CASES.slice(1) }));
    const { pushService, getPathname } = await renderWithPrompt({ api });
    api.resetHandler('GET /cases');

    act(() => pushService.tapNotification());
    await advanceTime(50);

    expect(getPathname()).toBe('/case/weekly-case');
  });

  test('opens Home while the server is unreachable', async () => {
    const { api, pushService, getPathname } = await renderWithPrompt();
    api.isReachable = false;

    act(() => pushService.tapNotification());
    await advanceTime(50);

    expect(getPathname()).toBe('/');
  });
});
