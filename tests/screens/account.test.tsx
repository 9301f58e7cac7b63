import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { SUBSCRIPTION } from '@/dev/standIns/api/accountData';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime, emitAppStateChange, emitNetworkChange } from '@/tests/support/device';
import { pressButton, signOut } from '@/tests/support/interactions';
import { createApiWithProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

function renderAccount(api = new ApiStandIn()) {
  return renderApp({ url: '/account', isSignedIn: true, api });
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete permanently');
}

test('the account card in Settings opens the screen', async () => {
  const app = await renderApp({ url: '/settings', isSignedIn: true });

  await pressButton('reader@example.com');

  expect(app.getPathname()).toBe('/account');
});

test.each([
  ['reader@example.com', 'reader@example.com'],
  [null, 'Signed in'],
])('with the address %s the screen shows "%s"', async (email, expectedText) => {
  const api = createApiWithProfile({ email });

  await renderAccount(api);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a guest is sent to Settings', async () => {
  const { getPathname } = await renderApp({ url: '/account' });

  expect(getPathname()).toBe('/settings');
});

test('signing out returns to Settings as a guest', async () => {
  await renderAccount();

  await signOut();

  expect(getButton('Sign in or create an account')).toBeOnTheScreen();
});

describe('deletion', () => {
  test('the confirmation says that billing continues', async () => {
    await renderAccount();

    await pressButton('Delete account');

    expect(screen.getByText(/billing continues until you cancel/)).toBeOnTheScreen();
  });

  test('keeping the account sends no request', async () => {
    const app = await renderAccount();
    await pressButton('Delete account');

    await pressButton('Keep my account');

    expect(app.api.getRequests('DELETE /me')).toEqual([]);
  });

  test('returns to Settings with a confirmation', async () => {
    const app = await renderAccount();

    await confirmDeletion();

    expect(app.api.getRequests('DELETE /me')).toMatchObject([{ token: 'token-1' }]);
    expect(app.getPathname()).toBe('/settings');
    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  });

  test("clears the account's data from the device", async () => {
    const app = await renderAccount();

    await confirmDeletion();

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toMatch(/user-1|reader@example\.com/);
    expect(await app.services.tokenStorage.getToken()).toBeNull();
  });

  test("the billing note links to a subscriber's store", async () => {
    const api = createApiWithProfile({ subscription: SUBSCRIPTION });

    await renderAccount(api);

    expect(getButton('Manage in the App Store')).toBeOnTheScreen();
  });

  test('after a lost response, session_expired confirms it', async () => {
    const app = await renderAccount();
    app.api.isReachable = false;
    await confirmDeletion();

    app.api.setHandler('GET /me', () => throwApiError(401, 'session_expired'));
    app.api.isReachable = true;
    await emitAppStateChange('active');
    await advanceTime(10);

    expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('store.userId')).not.toContain('user-1');
  });

  test('a request that never arrived does not turn a later expiry into a deletion', async () => {
    const app = await renderAccount();
    app.api.isReachable = false;
    await confirmDeletion();
    app.api.isReachable = true;
    await emitAppStateChange('active');
    await advanceTime(10);

    app.api.setHandler('GET /me', () => throwApiError(401, 'session_expired'));
    await emitAppStateChange('active');
    await advanceTime(10);

    expect(await AsyncStorage.getItem('store.userId')).toContain('user-1');
  });

  test('is disabled offline, with the reason', async () => {
    await renderAccount();

    await emitNetworkChange(false);

    expect(getButton('Delete account')).toBeDisabled();
    expect(screen.getByText('You need a connection to delete your account.')).toBeOnTheScreen();
  });

  test('keeps the session when the server is unreachable', async () => {
    const app = await renderAccount();
    app.api.isReachable = false;

    await confirmDeletion();

    expect(screen.getByText(/Can’t reach the server to delete/)).toBeOnTheScreen();
    expect(await app.services.tokenStorage.getToken()).toBe('token-1');
  });

  test.each([
    ['database_unavailable', 503, /couldn’t be deleted/],
    ['session_expired', 401, /Sign in again to delete/],
  ] as const)('the server error %s is explained', async (code, status, expectedMessage) => {
    const app = await renderAccount();
    app.api.setHandler('DELETE /me', () => throwApiError(status, code));

    await confirmDeletion();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
