import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;

/** True for a tablet or an unfolded phone in either orientation, but not a phone in landscape. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIDE;
}

export function useIsLandscapeTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return useIsTablet() && width > height;
}
