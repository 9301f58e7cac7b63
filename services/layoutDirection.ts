import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirection } from '@/types/services';

export const layoutDirection: LayoutDirection = {
  getDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  async reloadWithDirection(direction) {
    const isRightToLeft = direction === 'rtl';
    // Without `allowRTL(false)`, a device set to Arabic keeps every language mirrored.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    await reloadAppAsync('The layout direction changed.');
  },
};
