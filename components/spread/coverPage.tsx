import { useState } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import TracedIllustration from '@/components/reader/tracedIllustration';
import type { Illustration } from '@/types/api';

/** The frontispiece: the cover, as large as the page allows. */
export default function CoverPage({
  illustration,
  isInView,
}: {
  illustration: Illustration;
  isInView: boolean;
}) {
  const [pageHeight, setPageHeight] = useState<number>();
  const canTrace = useDerivedValue(() => isInView);
  return (
    <View
      className="flex-1 justify-center"
      onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}>
      <TracedIllustration illustration={illustration} maxHeight={pageHeight} isInView={canTrace} />
    </View>
  );
}
