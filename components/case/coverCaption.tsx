import type { ReactNode } from 'react';
import { View } from 'react-native';
import BackdropFade from '@/components/backdropFade';

/** Text at the foot of a cover. The fade grows with the text, so every line stays legible. */
export default function CoverCaption({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}) {
  return (
    <View>
      <View className="absolute inset-x-0 -top-14 bottom-0">
        <BackdropFade start={0} end={0.62} />
      </View>
      <View className={className}>{children}</View>
    </View>
  );
}
