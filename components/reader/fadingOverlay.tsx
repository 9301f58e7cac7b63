import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '@/lib/layout';

/** Fades its children over the page. Hidden, they take no touch and no screen reader focus. */
export default function FadingOverlay({
  isShown,
  children,
}: {
  isShown: boolean;
  children: ReactNode;
}) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isShown ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <Animated.View
      aria-hidden={!isShown}
      pointerEvents={isShown ? 'box-none' : 'none'}
      style={fadeStyle}>
      {children}
    </Animated.View>
  );
}
