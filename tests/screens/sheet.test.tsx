import { screen } from '@testing-library/react-native';
import { testRouter } from 'expo-router/testing-library';
import { createFixedScreenReader } from '@/dev/standIns/fixedScreenReader';
import { getButton, getTab } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderLanguageSheet() {
  const app = await renderApp({
    url: '/settings',
    services: { screenReader: createFixedScreenReader(true) },
  });
  await app.user.press(getButton(/^Language/));
  return app;
}

test('an open sheet hides the screen beneath it from a screen reader', async () => {
  await renderLanguageSheet();

  expect(screen.queryByLabelText('Library')).toBeNull();
});

test('a screen reader reaches the screen again after the sheet closes', async () => {
  const { user } = await renderLanguageSheet();

  // The mock renders a sheet inside its screen, not in a portal.
  await user.press(screen.getByLabelText('English', INCLUDE_HIDDEN));

  expect(getTab('Library')).toBeOnTheScreen();
});

test('a sheet closes when a link opens another screen', async () => {
  await renderLanguageSheet();

  testRouter.push('/about');

  expect(screen.queryByLabelText('English', INCLUDE_HIDDEN)).toBeNull();
});
