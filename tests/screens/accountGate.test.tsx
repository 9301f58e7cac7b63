import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import Button from '@/components/button';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { getButton } from '@/tests/support/queries';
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

test('an account runs the action at once', async () => {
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
