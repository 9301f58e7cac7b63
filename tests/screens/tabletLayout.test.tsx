import { screen } from '@testing-library/react-native';
import { setWindowSize, TABLET_WINDOW } from '@/tests/support/device';
import { renderApp } from '@/tests/support/renderApp';
import { VERDICT_URL } from '@/tests/support/verdict';

const PORTRAIT_TABLET_WINDOW = { width: 820, height: 1180 };
const LANDSCAPE_PHONE_WINDOW = { width: 844, height: 390 };

test.each(['/sign-in', '/paywall', VERDICT_URL])(
  '%s has the cover beside its content on a tablet in landscape',
  async (url) => {
    await renderApp({ url, windowSize: TABLET_WINDOW });

    expect(screen.getByTestId('cover-column')).toBeOnTheScreen();
  }
);

test.each([
  ['a tablet in portrait', PORTRAIT_TABLET_WINDOW],
  ['a phone in landscape', LANDSCAPE_PHONE_WINDOW],
])('sign-in has one column on %s', async (_, windowSize) => {
  await renderApp({ url: '/sign-in', windowSize });

  expect(screen.queryByTestId('cover-column')).toBeNull();
});

test('a rotation keeps the typed email address', async () => {
  const { user } = await renderApp({ url: '/sign-in', windowSize: TABLET_WINDOW });
  await user.type(screen.getByLabelText('Email address'), 'reader@');

  setWindowSize(PORTRAIT_TABLET_WINDOW);

  expect(screen.getByDisplayValue('reader@')).toBeOnTheScreen();
});
