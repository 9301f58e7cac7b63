import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import Button from '@/components/button';
import { throwApiError } from '@/dev/standIns/api/defaultHandlers';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { getButton } from '@/tests/support/queries';
import {
  emitScroll,
  layOutChapter,
  renderReader,
  waitForProgressWrite,
} from '@/tests/support/reader';
import { renderApp } from '@/tests/support/renderApp';
import { signInWithEmail } from '@/tests/support/signInSteps';

const saveCase = jest.fn();

function GatedScreen() {
  const requireAccount = useRequireAccount();
  return <Button label="Save case" onPress={() => requireAccount(saveCase)} />;
}

function renderGatedScreen({ isSignedIn = false } = {}) {
  return renderApp({ url: '/gated', extraRoutes: { gated: GatedScreen }, isSignedIn });
}

test('the gate is absent until an action needs an account', async () => {
  await renderGatedScreen();

  expect(getButton('Save case')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create free account' })).toBeNull();
});

test('the action runs at once for an account', async () => {
  const { user } = await renderGatedScreen({ isSignedIn: true });

  await user.press(getButton('Save case'));

  expect(saveCase).toHaveBeenCalledTimes(1);
});

test('a guest gets the gate instead of the action', async () => {
  const { user } = await renderGatedScreen();

  await user.press(getButton('Save case'));

  expect(getButton('Create free account')).toBeOnTheScreen();
  expect(saveCase).not.toHaveBeenCalled();
});

test('the action completes after sign-in, on the screen that it started from', async () => {
  const { user, getPathname } = await renderGatedScreen();
  await user.press(getButton('Save case'));
  await user.press(getButton('Create free account'));

  await signInWithEmail();

  expect(saveCase).toHaveBeenCalledTimes(1);
  expect(getPathname()).toBe('/gated');
});

test('an abandoned action does not run at a later sign-in', async () => {
  const { user } = await renderGatedScreen();
  await user.press(getButton('Save case'));
  await user.press(getButton('Create free account'));
  await user.press(getButton('Close'));

  testRouter.push('/sign-in');
  await signInWithEmail();

  expect(saveCase).not.toHaveBeenCalled();
});

test('the gate closes when a link opens another screen', async () => {
  const { user } = await renderGatedScreen();
  await user.press(getButton('Save case'));

  testRouter.push('/about');

  expect(screen.queryByRole('button', { name: 'Create free account' })).toBeNull();
});

test('an action that a link interrupted does not run at a later sign-in', async () => {
  const { user } = await renderGatedScreen();
  await user.press(getButton('Save case'));
  testRouter.push('/about');

  testRouter.push('/sign-in');
  await signInWithEmail();

  expect(saveCase).not.toHaveBeenCalled();
});

describe('when the session expires in a chapter that needs an account', () => {
  async function expireSessionWhileReading() {
    const { api } = await renderReader({ chapter: 2, isSignedIn: true });
    await layOutChapter();
    await emitScroll(1000);
    api.setHandler('PUT /progress', () => throwApiError(401, 'session_expired'));
    await waitForProgressWrite();
  }

  test('the gate asks to sign in again, not to create an account', async () => {
    await expireSessionWhileReading();

    expect(getButton('Sign in again')).toBeOnTheScreen();
    expect(screen.queryByText('Create free account')).toBeNull();
  });

  test('the bars that the scroll hid reappear', async () => {
    await expireSessionWhileReading();

    expect(getButton('Back')).toBeOnTheScreen();
  });
});
