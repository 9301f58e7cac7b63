import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createApiWithProfile } from '@/tests/support/profile';
import { getButton } from '@/tests/support/queries';
import { renderApp } from '@/tests/support/renderApp';
import type { WebPageProps } from '@/types/webPage';

/** Shows its address, and fails when pressed. */
function WebPage({ url, onError }: WebPageProps) {
  return <Text onPress={onError}>{url}</Text>;
}

test('opens from Settings, and credits the model-made content', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(getButton('About'));

  expect(screen.getByText(/are model-made/)).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'https://api.test/terms?lang=en'],
  ['Privacy policy', 'https://api.test/privacy?lang=en'],
])('shows the %s from the server', async (label, url) => {
  const { user } = await renderApp({ url: '/about', services: { WebPage } });

  await user.press(getButton(label));

  expect(screen.getByText(url)).toBeOnTheScreen();
});

test('asks for a legal page in the language of the interface', async () => {
  const api = createApiWithProfile({ language: 'de' });

  await renderApp({ url: '/privacy', isSignedIn: true, api, services: { WebPage } });

  expect(screen.getByText('https://api.test/privacy?lang=de')).toBeOnTheScreen();
});

test('loads a failed legal page again on retry', async () => {
  const { user } = await renderApp({ url: '/terms', services: { WebPage } });
  await user.press(screen.getByText('https://api.test/terms?lang=en'));

  await user.press(getButton('Try again'));

  expect(screen.getByText('https://api.test/terms?lang=en')).toBeOnTheScreen();
});

test('shows the license notice of a package', async () => {
  const { user } = await renderApp({ url: '/about' });
  await user.press(getButton('Open-source licenses'));

  await user.press(getButton(/google-fonts\/literata/));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
