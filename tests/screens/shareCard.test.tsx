import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { advanceTime } from '@/tests/support/device';
import { pressButton } from '@/tests/support/interactions';
import { getButton } from '@/tests/support/queries';
import { renderVerdict } from '@/tests/support/verdict';

const HIDDEN = { includeHiddenElements: true };

async function startShare() {
  const { services } = await renderVerdict({ hasVoted: true });
  await pressButton('Share card');
  return jest.mocked(services.shareService.shareView);
}

async function emitIllustrationEvent(eventName: 'display' | 'error') {
  fireEvent(screen.getByTestId('share-card-illustration', HIDDEN), eventName, { nativeEvent: {} });
  await advanceTime();
}

test('does not capture before the illustration is displayed', async () => {
  const shareView = await startShare();

  expect(shareView).not.toHaveBeenCalled();
});

test('shares 1080 by 1350 pixels once the illustration is displayed', async () => {
  const shareView = await startShare();

  await emitIllustrationEvent('display');

  expect(shareView.mock.calls.map(([, image]) => image)).toEqual([
    { width: 1080, height: 1350, title: 'Share card' },
  ]);
});

test('sizes the title in pixels, whatever the system’s text size', async () => {
  await startShare();

  const title = screen.getByText('My verdict · The Dark Light', HIDDEN);

  expect(title).toHaveProp('allowFontScaling', false);
  expect(title).toHaveStyle({ fontSize: 32 / PixelRatio.get() });
});

test('shares nothing when the illustration fails', async () => {
  const shareView = await startShare();

  await emitIllustrationEvent('error');

  expect(shareView).not.toHaveBeenCalled();
  expect(screen.getByText(/drawing for your card didn’t load/)).toBeOnTheScreen();
});

test('enables the button again when the illustration times out', async () => {
  await startShare();

  await advanceTime(15_000);

  expect(getButton('Share card')).toBeEnabled();
});

test('reports a failed share', async () => {
  const shareView = await startShare();
  shareView.mockRejectedValue(new Error('The disk is full.'));

  await emitIllustrationEvent('display');

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});
