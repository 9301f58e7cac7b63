import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;
/** Height divided by width. A 4:3 tablet in portrait is above it, and an unfolded phone below. */
const MIN_TALL_HEIGHT_RATIO = 1.3;

/** True for a tablet or an unfolded phone in either orientation, but not a phone in landscape. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

export function useIsLandscapeTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTablet() && width > height;
}

export function useIsTallTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTablet() && height / width >= MIN_TALL_HEIGHT_RATIO;
}
