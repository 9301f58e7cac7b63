import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '@/tests/support/renderApp';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

it('opens from Settings, and credits the model-made content', async () => {
  const { user } = await renderApp({ url: '/settings' });

  await user.press(getButton('About'));

  expect(screen.getByText(/are model-made/)).toBeOnTheScreen();
});

it.each([
  ['Terms of use', 'https://api.test/terms'],
  ['Privacy policy', 'https://api.test/privacy'],
])('opens the %s in the browser', async (label, url) => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { user } = await renderApp({ url: '/about' });

  await user.press(getButton(label));

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

it('shows the license notice of a package', async () => {
  const { user } = await renderApp({ url: '/about' });
  await user.press(getButton('Open-source licenses'));

  await user.press(getButton(/google-fonts\/literata/));

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
