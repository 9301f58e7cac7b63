import { screen } from '@testing-library/react-native';
import { MAX_LABEL_FONT_SCALE } from '@/lib/typography';
import { emitNetworkChange } from '@/tests/support/device';
import { renderApp } from '@/tests/support/renderApp';

test.each([
  ['the featured case’s overline', '/', /^Case \d+ · /],
  ['the featured case’s details', '/', /^\d+ chapters · /],
  ['a sign-in provider’s label', '/sign-in', 'Continue with Google'],
])('limits the font scale of %s', async (_, url, text) => {
  await renderApp({ url });

  expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', MAX_LABEL_FONT_SCALE);
});

test('limits the font scale of the offline strip', async () => {
  await renderApp();

  await emitNetworkChange(false);

  expect(screen.getByText('Offline')).toHaveProp('maxFontSizeMultiplier', MAX_LABEL_FONT_SCALE);
});

test('widens the countdown’s label with the font scale', async () => {
  await renderApp({ windowSize: { width: 390, height: 844, fontScale: 1.5 } });

  expect(screen.getByTestId('next-case-label')).toHaveStyle({ flexBasis: 159 });
});
