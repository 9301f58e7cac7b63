import { PanResponder, View } from 'react-native';
import type { PagerProps } from '@/types/pager';

const MIN_SWIPE_DISTANCE = 30;

/** Shows the page at `index` alone. A swipe changes it on release, with no animation. */
export default function StaticPager({
  index,
  pageCount,
  direction,
  renderPage,
  onIndexChange,
}: PagerProps) {
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx }) => {
      const nextIndex = index + Math.sign(direction === 'rtl' ? dx : -dx);
      if (nextIndex >= 0 && nextIndex < pageCount) onIndexChange(nextIndex);
    },
  });
  return (
    <View key={index} testID="pager" className="flex-1 select-none" {...panHandlers}>
      {renderPage(index)}
    </View>
  );
}
