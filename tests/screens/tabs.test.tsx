import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderApp } from '@/tests/support/renderApp';

const EXPECTED = Platform.select({
  ios: { role: 'button', listProps: { accessibilityRole: 'tabbar', collapsable: false } },
  default: { role: 'tab', listProps: { role: 'tablist' } },
});

test.each([
  ['/library', 'Library'],
  ['/shelf', 'Cases'],
  ['/case/weekly-case/file', 'Evidence'],
])('at %s the tab %s has a role that the platform announces', async (url, name) => {
  await renderApp({ url, isSignedIn: true });

  expect(screen.getByRole(EXPECTED.role, { name })).toBeSelected();
});

test('the tab bar has a role that the platform announces', async () => {
  await renderApp();

  expect(screen.getByTestId('tab-bar').props).toMatchObject(EXPECTED.listProps);
});
