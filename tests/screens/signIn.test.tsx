import { screen } from '@testing-library/react-native';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime } from '@/tests/support/device';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import { enterCode, signInWithEmail, submitEmail } from '@/tests/support/signInSteps';

const UNREACHABLE_MESSAGE = 'Can’t reach the server. Check your connection and try again.';

function renderSignIn() {
  return renderApp({ url: '/sign-in' });
}

async function renderCodeStep() {
  const app = await renderSignIn();
  await submitEmail();
  return app;
}

describe('email step', () => {
  test('links to the privacy policy', async () => {
    const { user, getPathname } = await renderSignIn();

    await user.press(screen.getByRole('link', { name: 'Privacy' }));

    expect(getPathname()).toBe('/privacy');
  });

  test('requests a code for the trimmed address, in the language of the interface', async () => {
    const { api } = await renderSignIn();

    await submitEmail(' reader@example.com ');

    expect(api.getRequests('POST /auth/email/request')).toMatchObject([
      { body: { email: 'reader@example.com', language: 'en' } },
    ]);
  });

  test.each([
    [422, 'invalid_request', /Enter an email address/],
    [429, 'rate_limited', /Too many codes/],
  ] as const)('shows %i %s beside the field', async (status, code, expectedMessage) => {
    const { api } = await renderSignIn();
    api.setHandler('POST /auth/email/request', () => throwApiError(status, code));

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the address and shows a toast when the server is unreachable', async () => {
    const { api } = await renderSignIn();
    api.isReachable = false;

    await submitEmail('reader@example.com');

    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('reader@example.com');
  });
});

describe('code step', () => {
  test('a complete code signs in and closes the screen', async () => {
    const { services, getPathname } = await renderSignIn();

    await signInWithEmail();

    expect(await services.tokenStorage.getToken()).toBe('token-1');
    expect(getPathname()).toBe('/');
  });

  test('the field accepts the autofill of a one-time code', async () => {
    await renderCodeStep();

    expect(screen.getByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  });

  test('a pasted code is sent without its spaces', async () => {
    const { api } = await renderCodeStep();

    await enterCode(' 123 456\n');

    expect(api.getRequests('POST /auth/email/verify')).toMatchObject([
      { body: { code: '123456' } },
    ]);
  });

  test('an incomplete code is not sent', async () => {
    const { api } = await renderCodeStep();

    await enterCode('12345');

    expect(api.getRequests('POST /auth/email/verify')).toEqual([]);
  });

  test.each([
    ['invalid_code', /That code isn’t right/],
    ['code_expired', /That code no longer works/],
  ] as const)('%s shows its message and empties the field', async (code, expectedMessage) => {
    const { api } = await renderCodeStep();
    api.setHandler('POST /auth/email/verify', () => throwApiError(400, code));

    await enterCode();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('a code that did not reach the server can be sent again', async () => {
    const { api, user, services } = await renderCodeStep();
    api.isReachable = false;
    await enterCode();
    api.isReachable = true;

    await user.press(getButton('Sign in'));
    await advanceTime(10);

    expect(await services.tokenStorage.getToken()).toBe('token-1');
  });

  test('a new code cannot be requested while the timer runs', async () => {
    await renderCodeStep();

    await advanceTime(10_000);

    expect(screen.getByText('Send a new code in 20 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('requesting a new code restarts the timer', async () => {
    const { api, user } = await renderCodeStep();
    await advanceTime(30_000);

    await user.press(getButton('Send a new code'));
    await advanceTime(10);

    expect(api.getRequests('POST /auth/email/request')).toHaveLength(2);
    expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen();
  });

  test('going back keeps the address for correction', async () => {
    const { user } = await renderCodeStep();

    await user.press(getButton('Change email address'));

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('reader@example.com');
  });
});

test('a link to the sign-in screen takes a signed-in reader to Home', async () => {
  const { getPathname } = await renderApp({ url: '/sign-in', isSignedIn: true });

  expect(getPathname()).toBe('/');
});
