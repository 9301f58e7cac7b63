import { screen } from '@testing-library/react-native';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { createDeferred } from '@/tests/support/deferred';
import { pressElement } from '@/tests/support/interactions';
import { renderApp } from '@/tests/support/renderApp';
import type { PlatformSignIn } from '@/types/services';

const CREDENTIAL = { identityToken: 'identity-token-1', authorizationCode: 'code-1' };

function renderSignIn(overrides: Partial<PlatformSignIn> = {}) {
  const requestCredential = async () => CREDENTIAL;
  const platformSignIn = { apple: requestCredential, google: requestCredential, ...overrides };
  return renderApp({ url: '/sign-in', services: { platformSignIn } });
}

async function pressProviderButton(name: string) {
  await pressElement(screen.getByLabelText(`Continue with ${name}`));
}

test.each(['Apple', 'Google'])('%s signs the reader in and closes the screen', async (name) => {
  const { services, getPathname } = await renderSignIn();

  await pressProviderButton(name);

  expect(await services.tokenStorage.getToken()).toBe('token-1');
  expect(getPathname()).toBe('/');
});

test('the provider gets the nonce hash, and the server gets the nonce', async () => {
  const apple = jest.fn(async () => CREDENTIAL);
  const { api } = await renderSignIn({ apple });

  await pressProviderButton('Apple');

  expect(apple).toHaveBeenCalledWith('nonce-hash-1');
  expect(api.getRequests('POST /auth/platform')).toMatchObject([
    { body: { provider: 'apple', nonce: 'nonce-1', ...CREDENTIAL } },
  ]);
});

test('a cancellation stays on the screen and shows no error', async () => {
  const { getPathname } = await renderSignIn({ google: async () => null });

  await pressProviderButton('Google');

  expect(getPathname()).toBe('/sign-in');
  expect(screen.queryByText(/Signing in with Google/)).toBeNull();
});

test('a press during a sign-in starts no second one', async () => {
  const { api } = await renderSignIn({ google: () => createDeferred<null>().promise });
  await pressProviderButton('Google');

  await pressProviderButton('Apple');

  expect(api.getRequests('POST /auth/nonce')).toHaveLength(1);
});

test('a failure at the provider is reported with its name', async () => {
  await renderSignIn({ google: () => Promise.reject(new Error('Authorization failed.')) });

  await pressProviderButton('Google');

  expect(screen.getByText(/Signing in with Google didn’t work/)).toBeOnTheScreen();
});

test.each([
  ['invalid_identity_token', 400, /with Apple didn’t work/],
  ['provider_not_configured', 503, /with Apple isn’t available/],
  ['provider_unavailable', 503, /with Apple isn’t available/],
] as const)('the server error %s is explained', async (code, status, expectedMessage) => {
  const { api } = await renderSignIn();
  api.setHandler('POST /auth/platform', () => throwApiError(status, code));

  await pressProviderButton('Apple');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an unreachable server is reported before the provider opens', async () => {
  const google = jest.fn();
  const { api } = await renderSignIn({ google });
  api.isReachable = false;

  await pressProviderButton('Google');

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(google).not.toHaveBeenCalled();
});

test('a provider that is not configured has no button', async () => {
  await renderSignIn({ google: null });

  expect(screen.queryByLabelText('Continue with Google')).toBeNull();
  expect(screen.getByLabelText('Continue with Apple')).toBeOnTheScreen();
});
