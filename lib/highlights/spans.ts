import { containsRange, type TextRange } from '@/lib/highlights/textRange';

/** A piece of a block with one appearance and one touch target. */
export type TextSpan = TextRange & {
  /** The word or sentence that a touch on the span names. */
  target: TextRange;
  isHighlighted: boolean;
  isSelected: boolean;
};

/**
 * Covers `blockRange` with spans. A space belongs to the target before it, so that no touch falls
 * between two targets. `targets` and `highlights` must be ascending and must not overlap.
 */
export function createSpans(
  blockRange: TextRange,
  targets: TextRange[],
  highlights: TextRange[],
  selection: TextRange | null
): TextSpan[] {
  const paintedRanges = selection ? [...highlights, selection] : highlights;
  const edges = new Set([
    ...targets.map(({ start }) => start),
    ...[blockRange, ...paintedRanges].flatMap(({ start, end }) => [start, end]),
  ]);
  const offsets = [...edges].sort((first, second) => first - second);

  let targetIndex = 0;
  let highlightIndex = 0;
  return offsets.slice(0, -1).map((start, index) => {
    const range = { start, end: offsets[index + 1] ?? blockRange.end };
    if (targets[targetIndex + 1]?.start === start) targetIndex += 1;
    if (highlights[highlightIndex]?.end === start) highlightIndex += 1;
    const highlight = highlights[highlightIndex];
    return {
      ...range,
      target: targets[targetIndex] ?? blockRange,
      isHighlighted: !!highlight && containsRange(highlight, range),
      isSelected: !!selection && containsRange(selection, range),
    };
  });
}
