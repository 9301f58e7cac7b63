import type { ReactNode } from 'react';
import { View } from 'react-native';
import BackdropFade from '@/components/backdropFade';

/** Text at the foot of a cover. The fade ends near the first line, however long the text is. */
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
        <View className="h-3/5 max-h-24">
          <BackdropFade start={0} />
        </View>
        <View className="flex-1 bg-background" />
      </View>
      <View className={className}>{children}</View>
    </View>
  );
}
