import type { ScreenReader } from '@/types/services';

/** A browser cannot detect a screen reader, and react-native-web always reports one. */
export function createFixedScreenReader(isEnabled: boolean): ScreenReader {
  return {
    watchEnabled(listener) {
      listener(isEnabled);
      return () => {};
    },
  };
}
