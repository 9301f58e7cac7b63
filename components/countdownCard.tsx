import type { ReactNode } from 'react';
import { View } from 'react-native';
import CountdownDigits from '@/components/countdownDigits';

/** `children` describe what opens at `targetTime`. Without a time, they stand alone. */
export default function CountdownCard({
  targetTime,
  children,
}: {
  targetTime: number | undefined;
  children: ReactNode;
}) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 rounded-card border border-dashed border-borderStrong px-4 py-3">
      {children}
      {targetTime !== undefined && <CountdownDigits targetTime={targetTime} />}
    </View>
  );
}
