import { captureRef } from 'react-native-view-shot';
import { showToast } from '@/lib/toast';
import type { ShareService } from '@/types/services';

/** Downloads an image and copies a text, in place of the system's share sheet. */
export const browserShareService: ShareService = {
  async shareView(view, { width, height }) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { format: 'png', result: 'data-uri', width, height });
    link.download = 'card.png';
    link.click();
  },

  async shareText({ text, url }) {
    await navigator.clipboard.writeText(url ? `${text}\n${url}` : text);
    showToast('Copied. A phone opens its share sheet here.');
  },
};
