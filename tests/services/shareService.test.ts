import * as Sharing from 'expo-sharing';
import { PixelRatio, Platform, Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { shareService } from '@/services/shareService';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const IMAGE = { width: 1080, height: 1350, title: 'Share card' };

beforeEach(() => jest.mocked(captureRef).mockResolvedValue('file:///cache/card.png'));

test.each([
  [2, { width: 540, height: 675 }],
  [3, { width: 360, height: 450 }],
])('captures 1080 by 1350 pixels at a density of %d', async (density, sizeInPoints) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

  await shareService.shareView(VIEW, IMAGE);

  const expectedSize = Platform.select({
    ios: sizeInPoints,
    android: { width: 1080, height: 1350 },
  });
  expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', ...expectedSize });
});

test.each(['/cache/card.png', 'file:///cache/card.png'])('shares %s as a PNG file', async (uri) => {
  jest.mocked(captureRef).mockResolvedValue(uri);

  await shareService.shareView(VIEW, IMAGE);

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
    dialogTitle: 'Share card',
  });
});

test('shares nothing when the capture fails', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('The view is detached.'));

  await expect(shareService.shareView(VIEW, IMAGE)).rejects.toThrow('detached');

  expect(Sharing.shareAsync).not.toHaveBeenCalled();
});

describe('text', () => {
  beforeEach(() => jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' }));

  test('shares a text', async () => {
    await shareService.shareText({ text: 'A quote' });

    expect(Share.share).toHaveBeenCalledWith({ message: 'A quote' });
  });

  test('passes a link in the field that the platform reads', async () => {
    await shareService.shareText({ text: 'A case', url: 'https://example.com/case' });

    expect(Share.share).toHaveBeenCalledWith(
      Platform.select({
        ios: { message: 'A case', url: 'https://example.com/case' },
        android: { message: 'A case\nhttps://example.com/case' },
      })
    );
  });
});
