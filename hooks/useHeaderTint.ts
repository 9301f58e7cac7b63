import { useCallback } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

/** Connects a list to its header's tint through a shared value, so scrolling renders nothing. */
export function useHeaderTint() {
  const isScrolled = useSharedValue(false);
  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      isScrolled.set(event.nativeEvent.contentOffset.y > 4),
    [isScrolled]
  );
  return { isScrolled, scrollProps: { onScroll, scrollEventThrottle: 50 } };
}
