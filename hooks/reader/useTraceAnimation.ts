import { useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const TRACE_DURATION_MS = 2400;

/** Runs `traceProgress` from 0 to 1, once, when the strokes are loaded and in view. */
export function useTraceAnimation(hasStrokes: boolean, isInView: DerivedValue<boolean>) {
  const isMotionReduced = useReducedMotion();
  const [isComplete, setIsComplete] = useState(isMotionReduced);
  const hasStarted = useSharedValue(isMotionReduced);
  const traceProgress = useSharedValue(isMotionReduced ? 1 : 0);

  useAnimatedReaction(
    () => hasStrokes && isInView.get(),
    (canStart) => {
      if (!canStart || hasStarted.get()) return;
      hasStarted.set(true);
      const timing = { duration: TRACE_DURATION_MS, easing: Easing.linear };
      traceProgress.set(withTiming(1, timing, () => scheduleOnRN(setIsComplete, true)));
    }
  );

  return { traceProgress, isComplete };
}
