import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_HEIGHT_RATIO = 0.25;
/** The header, a two-line question, a status, four options and the actions. */
const RESERVED_HEIGHT = 640;

/** The height of the illustration above the ballot. In a tall window, it takes the unused height. */
export function useIllustrationHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const unusedHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  return Math.round(Math.max(height * MIN_HEIGHT_RATIO, unusedHeight));
}
