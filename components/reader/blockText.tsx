import { RenderHTMLSource } from '@native-html/render';
import { use, useMemo } from 'react';
import { BlockSpansContext } from '@/components/highlights/textRunRenderer';
import { getBlockHtml } from '@/lib/blockHtml';
import { getBlockTextRange, splitBlock } from '@/lib/highlights/chapterText';
import { createSpans } from '@/lib/highlights/spans';
import { clipRange, type TextRange } from '@/lib/highlights/textRange';
import { MAX_CONTENT_WIDTH } from '@/lib/layout';
import { TextMarksContext } from '@/providers/highlighting';
import type { Block } from '@/types/api';

const NO_RANGES: TextRange[] = [];

/**
 * The text of one block, with no spacing or decoration. It needs a `RichTextProvider` above it.
 * The HTML is parsed once, and its spans render again only when this block's marks change.
 */
export default function BlockText({ block }: { block: Block }) {
  const marks = use(TextMarksContext);
  if (!marks) throw new Error('BlockText must be rendered inside a TextMarksContext.');
  const { language, handlers } = marks;
  const granularity = marks.wordBlocks.has(block) ? 'word' : 'sentence';
  const highlights = marks.highlightsByBlock.get(block.textStart) ?? NO_RANGES;
  // The memo depends on these two numbers, because the clipped range is new at each render.
  const { start, end } =
    (marks.selection && clipRange(marks.selection, getBlockTextRange(block))) ?? {};

  const html = useMemo(() => getBlockHtml(block), [block]);
  const targets = useMemo(
    () => splitBlock(block, granularity, language),
    [block, granularity, language]
  );
  const blockSpans = useMemo(() => {
    const selection = start === undefined || end === undefined ? null : { start, end };
    const spans = createSpans(getBlockTextRange(block), targets, highlights, selection);
    return { block, spans, handlers };
  }, [block, targets, highlights, start, end, handlers]);

  return (
    <BlockSpansContext value={blockSpans}>
      {/* `contentWidth` is required, but it only sizes images, which a block's HTML never has. */}
      <RenderHTMLSource source={{ html }} contentWidth={MAX_CONTENT_WIDTH} />
    </BlockSpansContext>
  );
}
