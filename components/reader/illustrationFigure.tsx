import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import TracedIllustration from '@/components/reader/tracedIllustration';
import Text from '@/components/text';
import type { Language } from '@/lib/languages';
import type { BlockRange } from '@/lib/scrollPosition';
import type { Illustration } from '@/types/api';

export default function IllustrationFigure({
  illustration,
  language,
  blockIndex,
  visibleBlocks,
}: {
  illustration: Illustration;
  language: Language;
  blockIndex: number;
  visibleBlocks: SharedValue<BlockRange>;
}) {
  const isInView = useDerivedValue(() => {
    const { firstIndex, lastIndex } = visibleBlocks.get();
    return firstIndex <= blockIndex && blockIndex <= lastIndex;
  });
  return (
    <View className="gap-2 py-2">
      <TracedIllustration illustration={illustration} isInView={isInView} />
      {!!illustration.caption && (
        <Text
          variant="quote"
          language={language}
          className="text-center"
          style={{ fontSize: 14, lineHeight: 22 }}>
          {illustration.caption}
        </Text>
      )}
    </View>
  );
}
