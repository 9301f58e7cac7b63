import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePreferences } from '@/hooks/usePreferences';
import { getSpreadGeometry, type SpreadGeometry } from '@/lib/spread/geometry';

/** Returns null in a window that reads by scrolling. */
export function useSpreadGeometry(): SpreadGeometry | null {
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { textSize } = usePreferences();
  const screenWidth = width - 2 * Math.max(insets.left, insets.right);
  return isTablet ? getSpreadGeometry(screenWidth, textSize * fontScale) : null;
}
