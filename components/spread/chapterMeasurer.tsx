import { useEffect, useRef } from 'react';
import { Text, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import ChapterBlock from '@/components/reader/chapterBlock';
import ChapterHeading from '@/components/reader/chapterHeading';
import { useStableCallback } from '@/hooks/useStableCallback';
import { getBlockTextSize } from '@/lib/blockHtml';
import { getWritingDirection } from '@/lib/languages';
import type { PageStyle } from '@/lib/pageStyle';
import { EMPTY_BLOCK_RANGE } from '@/lib/scrollPosition';
import type { BlockMetrics, ChapterMetrics } from '@/lib/spread/pagination';
import type { Block, Chapter } from '@/types/api';

/** Each platform scales and rounds a line's height in its own way, so a sample text measures it. */
export const SAMPLE_LINE_COUNT = 20;
const SAMPLE_TEXT = Array(SAMPLE_LINE_COUNT).fill('x').join('\n');

type Layouts = Map<string, LayoutRectangle>;

/** Returns null until every layout that the block needs is in `layouts`. */
function getBlockMetrics({ kind }: Block, index: number, layouts: Layouts): BlockMetrics | null {
  const height = layouts.get(`block-${index}`)?.height;
  if (height === undefined) return null;
  if (kind === 'divider' || kind === 'illustration') {
    return { kind, height, textTop: 0, lineHeight: 0, lineCount: 0 };
  }
  const text = layouts.get(`text-${index}`);
  const sample = layouts.get(`sample-${kind}`);
  if (!text || !sample) return null;
  const lineCount = Math.max(1, Math.round((text.height * SAMPLE_LINE_COUNT) / sample.height));
  return { kind, height, textTop: text.y, lineHeight: text.height / lineCount, lineCount };
}

/** Lays a chapter out invisibly at `textWidth`, and reports its metrics. */
export default function ChapterMeasurer({
  chapter,
  isTranslationMissing,
  pageStyle,
  textWidth,
  onMeasure,
}: {
  chapter: Chapter;
  isTranslationMissing: boolean;
  pageStyle: PageStyle;
  textWidth: number;
  onMeasure: (metrics: ChapterMetrics) => void;
}) {
  const visibleBlocks = useSharedValue(EMPTY_BLOCK_RANGE);
  const layoutsRef = useRef<Layouts>(new Map());
  const frameRef = useRef<number>(null);
  const blockKinds = [...new Set(chapter.body.map(({ kind }) => kind))];

  useEffect(() => () => cancelAnimationFrame(frameRef.current ?? 0), []);

  const reportMetrics = useStableCallback(() => {
    frameRef.current = null;
    const layouts = layoutsRef.current;
    const header = layouts.get('header');
    const blocks = chapter.body.map((block, index) => getBlockMetrics(block, index, layouts));
    if (header && blocks.every((block) => block !== null)) {
      onMeasure({ headerHeight: header.height, blocks });
    }
  });

  function recordLayout(name: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is covered by another one can report an empty layout.
    if (layout.width === 0) return;
    layoutsRef.current.set(name, layout);
    frameRef.current ??= requestAnimationFrame(reportMetrics);
  }

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute top-0 opacity-0"
      style={{ width: textWidth }}>
      <View testID="measured-header" onLayout={(event) => recordLayout('header', event)}>
        <ChapterHeading chapter={chapter} isTranslationMissing={isTranslationMissing} />
      </View>
      {blockKinds.map((kind) => (
        <Text
          key={kind}
          testID="measured-sample"
          onLayout={(event) => recordLayout(`sample-${kind}`, event)}
          style={getBlockTextSize(kind, pageStyle)}>
          {SAMPLE_TEXT}
        </Text>
      ))}
      <View style={{ direction: getWritingDirection(chapter.language) }}>
        {chapter.body.map((_, blockIndex) => (
          <View
            key={blockIndex}
            testID="measured-block"
            onLayout={(event) => recordLayout(`block-${blockIndex}`, event)}>
            <ChapterBlock
              chapter={chapter}
              blockIndex={blockIndex}
              pageStyle={pageStyle}
              visibleBlocks={visibleBlocks}
              onTextLayout={(event) => recordLayout(`text-${blockIndex}`, event)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
