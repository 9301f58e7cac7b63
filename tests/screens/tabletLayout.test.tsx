import { screen } from '@testing-library/react-native';
import { advanceTime, setWindowSize, TABLET_WINDOW } from '@/tests/support/device';
import { renderApp } from '@/tests/support/renderApp';
import { VERDICT_URL } from '@/tests/support/verdict';

const PORTRAIT_TABLET_WINDOW = { width: 820, height: 1180 };
const FOLDABLE_WINDOW = { width: 690, height: 830 };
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
  await advanceTime();

  expect(screen.getByDisplayValue('reader@')).toBeOnTheScreen();
});

test('Home has the featured case in one column on a tablet in portrait', async () => {
  await renderApp({ windowSize: PORTRAIT_TABLET_WINDOW });

  expect(screen.getByRole('button', { name: /^This week/ })).toBeOnTheScreen();
  expect(screen.queryByTestId('home-columns')).toBeNull();
});

test('Home has two columns on an unfolded phone', async () => {
  await renderApp({ windowSize: FOLDABLE_WINDOW });

  expect(screen.getByTestId('home-columns')).toBeOnTheScreen();
});

test('the verdict’s illustration takes the unused height on a tablet in portrait', async () => {
  await renderApp({ url: VERDICT_URL, windowSize: PORTRAIT_TABLET_WINDOW });

  expect(screen.getByTestId('verdict-illustration')).toHaveStyle({ height: 540 });
});

test('the verdict’s illustration takes a quarter of a small phone’s height', async () => {
  await renderApp({ url: VERDICT_URL, windowSize: { width: 320, height: 640 } });

  expect(screen.getByTestId('verdict-illustration')).toHaveStyle({ height: 160 });
});
