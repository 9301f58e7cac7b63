import { useEffect, useState } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Slider as AwesomeSlider } from 'react-native-awesome-slider';
import { useSharedValue } from 'react-native-reanimated';
import { useIsRightToLeft } from '@/hooks/useLanguage';
import { colors } from '@/lib/colors';

const TOUCH_HEIGHT = 44;
const TRACK_STYLE = { height: 4, borderRadius: 2 };
const NO_HIT_SLOP = { top: 0, bottom: 0 };
/** A horizontal drag starts before a sheet's or a screen's own, and a vertical one is left to them. */
const ACTIVE_OFFSET_X: [number, number] = [-4, 4];
const THEME = { minimumTrackTintColor: colors.accent, maximumTrackTintColor: colors.borderStrong };
const MIRRORED_THEME = {
  minimumTrackTintColor: colors.borderStrong,
  maximumTrackTintColor: colors.accent,
};
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A slider over the integers from `minimum` to `maximum`. It fills the width of its parent. */
export default function Slider({
  label,
  value,
  valueText,
  minimum = 0,
  maximum,
  accessibilityStep = 1,
  onSlide,
  onCommit,
}: {
  label: string;
  value: number;
  /** What a screen reader announces for `value`. */
  valueText: string;
  minimum?: number;
  maximum: number;
  /** The change that one screen reader swipe makes. */
  accessibilityStep?: number;
  /** Called while the thumb is dragged. */
  onSlide?: (value: number) => void;
  /** Called on release, on a tap, and on a screen reader action. */
  onCommit: (value: number) => void;
}) {
  const isRightToLeft = useIsRightToLeft();
  const [isSliding, setIsSliding] = useState(false);
  const range = maximum - minimum;
  // The track always runs left to right, as touch coordinates do. Mirroring inverts the fraction.
  const mirrorFraction = (fraction: number) => (isRightToLeft ? 1 - fraction : fraction);
  const fraction = mirrorFraction(range > 0 ? (value - minimum) / range : 0);
  const thumbFraction = useSharedValue(fraction);
  const minimumFraction = useSharedValue(0);
  const maximumFraction = useSharedValue(1);

  useEffect(() => {
    if (!isSliding) thumbFraction.set(fraction);
  }, [fraction, isSliding, thumbFraction]);

  function getValueAt(trackFraction: number): number {
    return Math.round(minimum + mirrorFraction(trackFraction) * range);
  }

  function handleSlidingComplete(trackFraction: number) {
    setIsSliding(false);
    onCommit(getValueAt(trackFraction));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const change = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    onCommit(Math.min(maximum, Math.max(minimum, value + change)));
  }

  return (
    <View
      accessible
      // `role="slider"` sets no trait on iOS, so VoiceOver could not adjust the value.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={{ height: TOUCH_HEIGHT, direction: 'ltr' }}>
      <AwesomeSlider
        isRTL={false}
        progress={thumbFraction}
        minimumValue={minimumFraction}
        maximumValue={maximumFraction}
        sliderHeight={TOUCH_HEIGHT}
        containerStyle={TRACK_STYLE}
        panHitSlop={NO_HIT_SLOP}
        activeOffsetX={ACTIVE_OFFSET_X}
        thumbWidth={16}
        theme={isRightToLeft ? MIRRORED_THEME : THEME}
        renderThumb={() => <View className="size-[16px] rounded-full bg-accent" />}
        renderBubble={() => null}
        onSlidingStart={() => setIsSliding(true)}
        onValueChange={(trackFraction) => onSlide?.(getValueAt(trackFraction))}
        onSlidingComplete={handleSlidingComplete}
      />
    </View>
  );
}
