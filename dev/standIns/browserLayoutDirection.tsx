import type { ReactNode } from 'react';
import { AppRegistry, View } from 'react-native';
import { getDeviceLanguage } from '@/lib/deviceLanguage';
import { getWritingDirection } from '@/lib/languages';
import type { LayoutDirection } from '@/types/services';

const STORAGE_KEY = 'preview.direction';

/** Lays the page out in the stored direction, or else in that of the browser's language. */
export function installBrowserLayoutDirection(): LayoutDirection {
  const storedDirection = localStorage.getItem(STORAGE_KEY);
  const direction =
    storedDirection === 'ltr' || storedDirection === 'rtl'
      ? storedDirection
      : getWritingDirection(getDeviceLanguage());

  // CSS follows the document. react-native-web resolves start and end styles from a `dir` prop,
  // which React Native's types lack.
  document.dir = direction;
  function DirectionRoot({ children }: { children?: ReactNode }) {
    return (
      <View {...{ dir: direction }} style={{ flex: 1 }}>
        {children}
      </View>
    );
  }
  AppRegistry.setWrapperComponentProvider(() => DirectionRoot);

  return {
    getDirection: () => direction,
    async reloadWithDirection(nextDirection) {
      localStorage.setItem(STORAGE_KEY, nextDirection);
      // On a device too, a reload starts at the first screen.
      location.replace('/');
    },
  };
}
