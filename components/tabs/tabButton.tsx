import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import Icon from '@/components/icon';
import Text from '@/components/text';
import { colors } from '@/lib/colors';
import { ANIMATION_DURATION_MS } from '@/lib/layout';
import { TAB_ROLE } from '@/lib/tabRoles';

/** The selected tab rises into an accent pill and shows its label. */
export default function TabButton({
  icon,
  label,
  isFocused = false,
  onPress,
}: TabTriggerSlotProps & { icon: LucideIcon; label: string }) {
  const focus = useDerivedValue(() =>
    withTiming(isFocused ? 1 : 0, { duration: ANIMATION_DURATION_MS })
  );
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: 8 * (1 - focus.get()) }],
  }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: focus.get() }));

  return (
    <Pressable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isFocused}
      onPress={onPress}
      className="max-w-40 flex-1 pb-1.5 pt-2.5 active:opacity-70">
      <Animated.View style={[{ alignItems: 'center', gap: 3 }, riseStyle]}>
        <View className="h-9 w-16 items-center justify-center">
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { borderRadius: 18, backgroundColor: colors.accentFill },
              fadeStyle,
            ]}
          />
          <Icon icon={icon} color={isFocused ? 'onAccent' : 'textBody'} />
        </View>
        <Animated.View style={fadeStyle}>
          <Text
            variant="captionStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Animated.View>
      </Animated.View>
    </Pressable>
  );
}
