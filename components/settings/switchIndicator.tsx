import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClassNames } from '@/lib/classNames';
import { colors } from '@/lib/colors';
import { ANIMATION_DURATION_MS } from '@/lib/layout';

const THUMB_SIZE = 22;
const THUMB_STYLE = {
  width: THUMB_SIZE,
  height: THUMB_SIZE,
  borderRadius: THUMB_SIZE / 2,
  backgroundColor: colors.onAccent,
};

/** Shows the state of a switch. The row around it is the control. */
export default function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const spacerStyle = useAnimatedStyle(() => ({
    width: withTiming(isOn ? 20 : 0, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'w-12 flex-row rounded-full p-[3px]',
        isOn ? 'bg-accentFill' : 'bg-borderStrong'
      )}>
      <Animated.View style={spacerStyle} />
      <View style={THUMB_STYLE} />
    </View>
  );
}
