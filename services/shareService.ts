import * as Sharing from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareService } from '@/types/services';

export const shareService: ShareService = {
  async shareView(view, { width, height, title }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // The receiving app may read the file after the sheet closes. view-shot deletes it later.
    const uri = await captureRef(view, {
      format: 'png',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
    // On iOS, view-shot returns a path without a scheme.
    await Sharing.shareAsync(uri.startsWith('/') ? `file://${uri}` : uri, {
      mimeType: 'image/png',
      UTI: 'public.png',
      dialogTitle: title,
    });
  },

  async shareText({ text, url }) {
    // Android ignores `url`, so there the link is part of the message.
    const isUrlInMessage = url !== undefined && Platform.OS === 'android';
    await Share.share(isUrlInMessage ? { message: `${text}\n${url}` } : { message: text, url });
  },
};
