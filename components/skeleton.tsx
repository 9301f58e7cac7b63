import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses placeholder shapes and announces them as one loading state. */
export default function Skeleton({
  isFullHeight = false,
  className,
  children,
}: {
  isFullHeight?: boolean;
  className?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[pulseStyle, isFullHeight && { flex: 1 }]}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
