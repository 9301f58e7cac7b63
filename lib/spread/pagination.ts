import type { Block } from '@/types/api';

/** One measured block, in dp. A block without text has a `lineCount` of 0. */
export type BlockMetrics = {
  kind: Block['kind'];
  height: number;
  /** The distance from the top of the block to its first line. */
  textTop: number;
  lineHeight: number;
  lineCount: number;
};

export type ChapterMetrics = { headerHeight: number; blocks: BlockMetrics[] };

/** The part of a block that one page shows: `height` dp of it, from `clipTop` down. */
export type Fragment = {
  blockIndex: number;
  firstLineIndex: number;
  clipTop: number;
  height: number;
  /** The distance from the top of the page. */
  pageTop: number;
  /** Below 1 only for a part that cannot be split and is taller than a page. */
  scale: number;
};

export type PageDimensions = {
  pageHeight: number;
  /** The height of the chapter heading on the first page. */
  headerHeight: number;
  blockSpacing: number;
};

/** A split leaves at least this many lines on either page, unless a page holds fewer. */
const MIN_FRAGMENT_LINE_COUNT = 2;

function canSplit({ kind, height, lineCount }: BlockMetrics, pageHeight: number): boolean {
  const prefersOnePage = kind === 'file_note' || kind === 'heading';
  return lineCount > 1 && (!prefersOnePage || height > pageHeight);
}

function getLineTop({ textTop, lineHeight }: BlockMetrics, lineIndex: number): number {
  return textTop + lineIndex * lineHeight;
}

/** Returns the height of the smallest first fragment of `block`. */
function getMinFragmentHeight(block: BlockMetrics, pageHeight: number): number {
  return canSplit(block, pageHeight) && block.lineCount >= 2 * MIN_FRAGMENT_LINE_COUNT
    ? getLineTop(block, MIN_FRAGMENT_LINE_COUNT)
    : block.height;
}

/**
 * Packs the blocks into pages, in order and in linear time. Text splits only between lines, and a
 * heading stays with what follows it. The first page can hold the chapter heading alone.
 */
export function paginateBlocks(
  blocks: BlockMetrics[],
  { pageHeight, headerHeight, blockSpacing }: PageDimensions
): Fragment[][] {
  let fragments: Fragment[] = [];
  const pages = [fragments];
  let pageTop = headerHeight;

  function startPage() {
    fragments = [];
    pages.push(fragments);
    pageTop = 0;
  }

  blocks.forEach((block, blockIndex) => {
    const nextBlock = blocks[blockIndex + 1];
    const reservedHeight =
      block.kind === 'heading' && nextBlock
        ? blockSpacing + getMinFragmentHeight(nextBlock, pageHeight)
        : 0;
    let firstLineIndex = 0;
    let clipTop = 0;

    function addFragment(clipBottom: number) {
      const height = clipBottom - clipTop;
      const scale = Math.min(1, pageHeight / height);
      fragments.push({ blockIndex, firstLineIndex, clipTop, height, pageTop, scale });
      pageTop += height + blockSpacing;
    }

    /** Returns the index of the line that starts the next page, or null to keep the rest whole. */
    function findBreakIndex(): number | null {
      if (!canSplit(block, pageHeight)) return null;
      const fittingTextHeight = clipTop + pageHeight - pageTop - block.textTop;
      const overflowIndex = Math.floor(fittingTextHeight / block.lineHeight);
      const breakIndex = Math.min(overflowIndex, block.lineCount - MIN_FRAGMENT_LINE_COUNT);
      if (breakIndex - firstLineIndex >= MIN_FRAGMENT_LINE_COUNT) return breakIndex;
      // An empty page must take at least one line.
      return pageTop === 0 && firstLineIndex + 1 < block.lineCount ? firstLineIndex + 1 : null;
    }

    while (block.height - clipTop + (pageTop > 0 ? reservedHeight : 0) > pageHeight - pageTop) {
      const breakIndex = findBreakIndex();
      if (breakIndex === null && pageTop === 0) break;
      if (breakIndex !== null) {
        addFragment(getLineTop(block, breakIndex));
        firstLineIndex = breakIndex;
        clipTop = getLineTop(block, breakIndex);
      }
      startPage();
    }
    addFragment(block.height);
  });
  return pages;
}
