import { View } from 'react-native';
import { mergeClassNames } from '@/lib/classNames';

/** A decorative bar: the text or label beside it gives the value to screen readers. */
export default function ProgressBar({
  fraction,
  className,
}: {
  fraction: number;
  className?: string;
}) {
  return (
    <View
      aria-hidden
      className={mergeClassNames('h-1 overflow-hidden rounded-full bg-surfaceRaised', className)}>
      <View className="h-full rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
