import { useWindowDimensions } from 'react-native';
import { useIsTablet, useIsTallTablet } from '@/hooks/useIsTablet';
import { getColumnCount } from '@/lib/caseGrid';

const MIN_RECENT_CELL_WIDTH = 150;
const MAX_FEATURED_HEIGHT = 460;
const TALL_TABLET_FEATURED_HEIGHT_RATIO = 0.55;

type HomeLayout = {
  hasTwoColumns: boolean;
  /** The featured case's height in one column. In two, it fills the screen's height. */
  featuredHeight: number;
  /** Undefined on a phone, where the recent cases are one row. */
  gridColumnCount: number | undefined;
};

export function useHomeLayout(): HomeLayout {
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  // Half of a tall window would crop both sides of the featured cover.
  if (useIsTallTablet()) {
    return {
      hasTwoColumns: false,
      featuredHeight: Math.round(height * TALL_TABLET_FEATURED_HEIGHT_RATIO),
      gridColumnCount: getColumnCount(width),
    };
  }
  return {
    hasTwoColumns: isTablet,
    featuredHeight: Math.min(width * 0.92, MAX_FEATURED_HEIGHT),
    gridColumnCount: isTablet ? Math.floor(width / 2 / MIN_RECENT_CELL_WIDTH) : undefined,
  };
}
