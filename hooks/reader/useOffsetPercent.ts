import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Follows `offset`, 0 to 1, and renders the caller only when its whole percentage changes. */
export function useOffsetPercent(offset: SharedValue<number>): number {
  const [percent, setPercent] = useState(0);
  useAnimatedReaction(
    () => Math.round(offset.get() * 100),
    (currentPercent, previousPercent) => {
      if (currentPercent !== previousPercent) scheduleOnRN(setPercent, currentPercent);
    }
  );
  return percent;
}
