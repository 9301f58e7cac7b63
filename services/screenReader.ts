import { AccessibilityInfo } from 'react-native';
import type { ScreenReader } from '@/types/services';

export const screenReader: ScreenReader = {
  watchEnabled(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
