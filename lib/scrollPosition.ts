/** The measured heights of one chapter in a vertical scroll view, in dp. */
export type ScrollLayout = {
  viewportHeight: number;
  contentHeight: number;
  /** The height of everything above the first block. */
  headerHeight: number;
  blockHeights: number[];
};

/** Pairs a scroll position with a text offset: a fraction, 0 to 1, of the chapter's text. */
export type ScrollAnchor = { scrollY: number; offset: number };

/** The indexes of the first and the last block in view, both inclusive. */
export type BlockRange = { firstIndex: number; lastIndex: number };

export const EMPTY_BLOCK_RANGE: BlockRange = { firstIndex: 0, lastIndex: -1 };

/** A block is in view once it overlaps the viewport without this fraction at either edge. */
const VIEWPORT_MARGIN_RATIO = 0.15;
/** The offset reaches 1 this far before scrolling ends, which rounding could otherwise prevent. */
const END_MARGIN = 8;

/** Returns the top of each block, followed by the bottom of the last one. */
function getBlockEdges({ headerHeight, blockHeights }: ScrollLayout): number[] {
  let edge = headerHeight;
  return [edge, ...blockHeights.map((height) => (edge += height))];
}

/**
 * Returns the anchors, in ascending order, between which offsets are interpolated.
 *
 * An offset names the text that is `topInset` below the top of the viewport. The last lines never
 * scroll that high, so the final half viewport of scrolling covers all of the remaining text.
 */
export function getScrollAnchors(
  chapter: { textLength: number; body: { textStart: number }[] },
  layout: ScrollLayout,
  topInset: number
): ScrollAnchor[] {
  const edges = getBlockEdges(layout);
  const halfViewport = layout.viewportHeight / 2;
  const maxScrollY = layout.contentHeight - layout.viewportHeight - END_MARGIN;
  const endScrollY = Math.max(0, Math.min(maxScrollY, Math.max(...edges) - halfViewport));
  const exactAnchors = edges.map((edge, index) => ({
    scrollY: edge - topInset,
    offset: (chapter.body[index]?.textStart ?? chapter.textLength) / chapter.textLength,
  }));
  const lastExactScrollY = endScrollY - halfViewport;
  const innerAnchors = [
    ...exactAnchors.filter(({ scrollY }) => scrollY < lastExactScrollY),
    { scrollY: lastExactScrollY, offset: getOffsetAtScrollY(exactAnchors, lastExactScrollY) },
  ];
  return [
    { scrollY: 0, offset: 0 },
    ...innerAnchors.filter(({ scrollY }) => scrollY > 0),
    { scrollY: endScrollY, offset: 1 },
  ];
}

function interpolateAnchors(
  anchors: ScrollAnchor[],
  inputKey: keyof ScrollAnchor,
  outputKey: keyof ScrollAnchor,
  input: number
): number {
  const nextIndex = anchors.findIndex((anchor) => anchor[inputKey] >= input);
  const next = anchors.at(nextIndex);
  const previous = anchors[nextIndex - 1];
  // Outside the anchors, `next` is the first or the last one.
  if (!previous || !next) return next?.[outputKey] ?? 0;
  const ratio = (input - previous[inputKey]) / (next[inputKey] - previous[inputKey]);
  return previous[outputKey] + ratio * (next[outputKey] - previous[outputKey]);
}

export function getOffsetAtScrollY(anchors: ScrollAnchor[], scrollY: number): number {
  return interpolateAnchors(anchors, 'scrollY', 'offset', scrollY);
}

export function getScrollYAtOffset(anchors: ScrollAnchor[], offset: number): number {
  return interpolateAnchors(anchors, 'offset', 'scrollY', offset);
}

export function getVisibleBlockRange(layout: ScrollLayout, scrollY: number): BlockRange {
  const edges = getBlockEdges(layout);
  const margin = layout.viewportHeight * VIEWPORT_MARGIN_RATIO;
  const top = scrollY + margin;
  const bottom = scrollY + layout.viewportHeight - margin;
  return {
    firstIndex: edges.slice(1).filter((blockBottom) => blockBottom <= top).length,
    lastIndex: edges.slice(0, -1).filter((blockTop) => blockTop < bottom).length - 1,
  };
}
