import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/lib/colors';
import { ANIMATION_DURATION_MS } from '@/lib/layout';

/** The row under the status bar that every header fills. It tints while `isScrolled` is true. */
export default function HeaderBar({
  isScrolled,
  maxWidth,
  children,
}: {
  isScrolled?: SharedValue<boolean>;
  /** Aligns the row with a centered column of this width. */
  maxWidth?: number;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const tintStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled?.get() ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View style={{ paddingTop: insets.top }}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.chrome }, tintStyle]}
      />
      <View
        className="min-h-[60px] w-full flex-row items-center gap-1 self-center px-2.5 py-1"
        style={{ maxWidth }}>
        {children}
      </View>
    </View>
  );
}
