import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getDeviceLanguage } from '@/lib/deviceLanguage';
import { getWritingDirection, type WritingDirection } from '@/lib/languages';
import type { LayoutDirection } from '@/types/services';

const DIRECTION_STORAGE_KEY = 'preview.direction';

const direction =
  (localStorage.getItem(DIRECTION_STORAGE_KEY) as WritingDirection | null) ??
  getWritingDirection(getDeviceLanguage());

// Class names and portals follow the document's direction.
document.dir = direction;

/** react-native-web resolves start and end styles from a `dir` prop, which the native types lack. */
export function DirectionRoot({ children }: { children: ReactNode }) {
  return (
    <View {...{ dir: direction }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}

export const browserLayoutDirection: LayoutDirection = {
  getDirection: () => direction,
  async reloadWithDirection(nextDirection) {
    localStorage.setItem(DIRECTION_STORAGE_KEY, nextDirection);
    // On a device too, a reload starts at the first screen.
    location.replace('/');
  },
};
