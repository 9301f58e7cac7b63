import { splitSentences } from '@/lib/highlights/sentences';
import { clipRange, hasOverlap, shiftRange, type TextRange } from '@/lib/highlights/textRange';
import { splitWords } from '@/lib/highlights/words';
import type { Block, Chapter } from '@/types/api';

/** The text that `textStart` and a highlight's offsets index. */
export function getChapterText({ body }: Pick<Chapter, 'body'>): string {
  return body.map((block) => block.text).join('\n');
}

export function getBlockTextRange({ textStart, text }: Block): TextRange {
  return { start: textStart, end: textStart + text.length };
}

/** Returns the block's words or sentences, as offsets in the chapter's text. */
export function splitBlock(
  block: Block,
  granularity: 'word' | 'sentence',
  language: Chapter['language']
): TextRange[] {
  const splitText = granularity === 'word' ? splitWords : splitSentences;
  return splitText(block.text, language).map((range) => shiftRange(range, block.textStart));
}

export function getChapterSentences({ body, language }: Chapter): TextRange[] {
  return body.flatMap((block) => splitBlock(block, 'sentence', language));
}

/** Returns the text blocks that `range` touches, with the one before them and the one after. */
export function getSurroundingBlocks(blocks: Block[], range: TextRange): Block[] {
  const textBlocks = blocks.filter((block) => block.text !== '');
  const isTouched = textBlocks.map((block) => hasOverlap(getBlockTextRange(block), range));
  return textBlocks.filter(
    (_, index) => isTouched[index - 1] || isTouched[index] || isTouched[index + 1]
  );
}

/** Cuts merged `ranges` at the block edges, in one pass. The result is keyed by `textStart`. */
export function groupRangesByBlock(blocks: Block[], ranges: TextRange[]): Map<number, TextRange[]> {
  const rangesByBlock = new Map<number, TextRange[]>();
  let rangeIndex = 0;
  for (const block of blocks) {
    const blockRange = getBlockTextRange(block);
    const blockRanges: TextRange[] = [];
    for (let range; (range = ranges[rangeIndex]) && range.start < blockRange.end; rangeIndex++) {
      const clippedRange = clipRange(range, blockRange);
      if (clippedRange) blockRanges.push(clippedRange);
      // The range continues in the next block.
      if (range.end > blockRange.end) break;
    }
    if (blockRanges.length > 0) rangesByBlock.set(block.textStart, blockRanges);
  }
  return rangesByBlock;
}
