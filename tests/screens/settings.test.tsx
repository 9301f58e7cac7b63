import { render, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import SettingsRow from '@/components/settings/settingsRow';
import { ApiStandIn } from '@/dev/standIns/api/apiStandIn';
import { NEXT_RELEASE_AT } from '@/dev/standIns/api/caseData';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { advanceTime } from '@/tests/support/device';
import { signOut } from '@/tests/support/interactions';
import { createApiWithProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

function renderSettings(api = new ApiStandIn()) {
  return renderApp({ url: '/settings', isSignedIn: true, api });
}

test('a guest opens the sign-in screen from the account card', async () => {
  const { user, getPathname } = await renderApp({ url: '/settings' });

  await user.press(getButton('Sign in or create an account'));

  expect(getPathname()).toBe('/sign-in');
});

test('a guest has no sign-out row', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

test.each([
  [null, 'Free account'],
  [NEXT_RELEASE_AT, 'Premium'],
])('with premiumUntil %s the account card shows "%s"', async (premiumUntil, expectedPlan) => {
  const api = createApiWithProfile({ premiumUntil });

  await renderSettings(api);

  expect(screen.getByText('reader@example.com')).toBeOnTheScreen();
  expect(screen.getByText(expectedPlan)).toBeOnTheScreen();
});

test('the account card shows a free account once Premium ends offline', async () => {
  const api = createApiWithProfile({ premiumUntil: '2027-01-11T12:01:00.000Z' });
  await renderSettings(api);
  api.isReachable = false;

  await advanceTime(60_000);

  expect(screen.getByText('Free account')).toBeOnTheScreen();
});

test('after the session expires, the account card asks to sign in again', async () => {
  const api = new ApiStandIn();
  api.setHandler('GET /me', () => throwApiError(401, 'session_expired'));

  await renderSettings(api);

  expect(getButton('Sign in again')).toBeOnTheScreen();
});

test('the text size row shows the size chosen in its sheet', async () => {
  const { user } = await renderSettings();
  await user.press(getButton('Text size, 18'));

  await user.press(getButton('Larger text'));

  expect(screen.getByLabelText('Text size, 19', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a confirmed sign-out ends the session', async () => {
  await renderSettings();

  await signOut();

  expect(getButton('Sign in or create an account')).toBeOnTheScreen();
});

test('staying signed in keeps the session', async () => {
  const { user } = await renderSettings();
  await user.press(getButton('Sign out'));

  await user.press(getButton('Stay signed in'));

  expect(screen.getByText('reader@example.com')).toBeOnTheScreen();
});

test('signing out with an unsent change says that it will be lost', async () => {
  const { user, api, restartApp } = await renderSettings();
  api.isReachable = false;
  await user.press(getButton('Text size, 18'));
  await user.press(getButton('Larger text'));
  await restartApp('/settings');

  await user.press(getButton('Sign out'));

  expect(screen.getByText(/1 change hasn’t reached your account yet/)).toBeOnTheScreen();
});

test('a row with a switch is one control that reports its state', () => {
  render(<SettingsRow icon={Bell} label="Alerts" isOn onPress={jest.fn()} />);

  expect(screen.getByRole('switch', { name: 'Alerts' })).toBeChecked();
});
