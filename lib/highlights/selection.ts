import {
  getChapterSentences,
  getSurroundingBlocks,
  splitBlock,
} from '@/lib/highlights/chapterText';
import { containsRange, type TextRange } from '@/lib/highlights/textRange';
import type { Chapter } from '@/types/api';

export type StepDirection = 'previous' | 'next';

/** Moves the nearer end of `selection` so that `target` becomes its first or last part. */
export function moveNearestEnd(selection: TextRange, target: TextRange): TextRange {
  const isStartNearer = target.start - selection.start < selection.end - target.end;
  return isStartNearer
    ? { start: target.start, end: Math.max(selection.end, target.end) }
    : { start: Math.min(selection.start, target.start), end: target.end };
}

/** Moves one end by a word. The selection keeps at least one word and stays in the chapter. */
export function stepSelectionEnd(
  { body, language }: Chapter,
  selection: TextRange,
  edge: keyof TextRange,
  direction: StepDirection
): TextRange {
  const offsets = getSurroundingBlocks(body, selection)
    .flatMap((block) => splitBlock(block, 'word', language))
    .map((word) => word[edge]);
  const offset =
    direction === 'next'
      ? offsets.find((candidate) => candidate > selection[edge])
      : offsets.filter((candidate) => candidate < selection[edge]).at(-1);
  const movedSelection = { ...selection, [edge]: offset ?? selection[edge] };
  return movedSelection.start < movedSelection.end ? movedSelection : selection;
}

/** Returns the sentence before or after `selection`, or `selection` at the chapter's ends. */
export function stepSentence(
  chapter: Chapter,
  selection: TextRange,
  direction: StepDirection
): TextRange {
  const sentences = getChapterSentences(chapter);
  const sentence =
    direction === 'next'
      ? sentences.find(({ start }) => start >= selection.end)
      : sentences.filter(({ end }) => end <= selection.start).at(-1);
  return sentence ?? selection;
}

/** Returns the first sentence that starts at or after `textOffset`, or else the last one. */
export function findSentenceFrom(chapter: Chapter, textOffset: number): TextRange | undefined {
  const sentences = getChapterSentences(chapter);
  return sentences.find(({ start }) => start >= textOffset) ?? sentences.at(-1);
}

export function findSentenceContaining(chapter: Chapter, range: TextRange): TextRange | undefined {
  return getChapterSentences(chapter).find((sentence) => containsRange(sentence, range));
}
