import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOTTOM_BAR_HEIGHT, TOP_BAR_HEIGHT } from '@/lib/readerLayout';

const BAR_CLEARANCE = 8;

/** The bars fit in a page's margins, so they cover no text and never cause a new pagination. */
export function usePageMargins(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  return {
    top: insets.top + TOP_BAR_HEIGHT + BAR_CLEARANCE,
    bottom: insets.bottom + BOTTOM_BAR_HEIGHT + BAR_CLEARANCE,
  };
}
