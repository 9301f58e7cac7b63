import { memo } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import BlockText from '@/components/reader/blockText';
import FileNote from '@/components/reader/fileNote';
import IllustrationFigure from '@/components/reader/illustrationFigure';
import Ornament from '@/components/reader/ornament';
import Text from '@/components/text';
import type { PageStyle } from '@/lib/pageStyle';
import type { BlockRange } from '@/lib/scrollPosition';
import type { Chapter } from '@/types/api';

/**
 * Renders one block with no outer spacing, so that its parent decides the layout.
 * An illustration starts tracing when `visibleBlocks` includes `blockIndex`.
 */
function ChapterBlock({
  chapter,
  blockIndex,
  pageStyle,
  visibleBlocks,
  onTextLayout,
}: {
  chapter: Chapter;
  blockIndex: number;
  pageStyle: PageStyle;
  visibleBlocks: SharedValue<BlockRange>;
  /** Receives the layout of the text, whose `y` is its distance from the top of the block. */
  onTextLayout?: (event: LayoutChangeEvent) => void;
}) {
  const block = chapter.body[blockIndex];
  if (!block) return null;
  const { language, colors, fontSize, lineHeight } = pageStyle;
  const text = (
    <View testID="block-text" onLayout={onTextLayout}>
      <BlockText block={block} />
    </View>
  );

  switch (block.kind) {
    case 'paragraph':
      return text;
    case 'heading':
      return (
        <View accessible role="heading" className="pt-3">
          {text}
        </View>
      );
    case 'quote':
      return (
        <View className="flex-row gap-4">
          <View className="w-0.5 bg-accentFill" />
          <View className="flex-1">{text}</View>
        </View>
      );
    case 'list_item':
      return (
        <View className="flex-row gap-2">
          <Text
            variant="prose"
            language={language}
            style={{ minWidth: fontSize, color: colors.text, fontSize, lineHeight }}>
            {block.listMarker}
          </Text>
          <View className="flex-1">{text}</View>
        </View>
      );
    case 'file_note':
      return <FileNote>{text}</FileNote>;
    case 'divider':
      return <Ornament />;
    case 'illustration': {
      const illustration = chapter.illustrations[block.illustrationIndex ?? -1];
      if (!illustration) return null;
      return (
        <IllustrationFigure
          illustration={illustration}
          language={language}
          blockIndex={blockIndex}
          visibleBlocks={visibleBlocks}
        />
      );
    }
  }
}

export default memo(ChapterBlock);
