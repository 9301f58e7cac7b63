/** In UTF-16 code units. `start` is inclusive and `end` is exclusive. */
export type TextRange = { start: number; end: number };

export function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function shiftRange({ start, end }: TextRange, distance: number): TextRange {
  return { start: start + distance, end: end + distance };
}

/** Returns the part of `range` inside `bounds`, or null if there is none. */
export function clipRange(range: TextRange, bounds: TextRange): TextRange | null {
  if (!hasOverlap(range, bounds)) return null;
  return { start: Math.max(range.start, bounds.start), end: Math.min(range.end, bounds.end) };
}

/** Returns ascending ranges that cover the same text and neither overlap nor touch. */
export function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}
