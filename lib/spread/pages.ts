import type { BlockMetrics, Fragment } from '@/lib/spread/pagination';
import type { Chapter } from '@/types/api';

export type TextPage = {
  kind: 'text';
  offset: number;
  chapter: Chapter;
  fragments: Fragment[];
  /** One-based, among the `textPageCount` text pages of the chapter. */
  number: number;
  textPageCount: number;
};

/** `offset` is the fraction of the chapter's text that precedes the page. */
export type Page =
  TextPage | { kind: 'cover' | 'title' | 'heading' | 'placeholder' | 'closing'; offset: number };

const FRONT_PAGES: Page[] = [
  { kind: 'cover', offset: 0 },
  { kind: 'title', offset: 0 },
];
const CLOSING_PAGE: Page = { kind: 'closing', offset: 1 };

/** Estimates the offset of a fragment, taking a block's last line to be half full. */
function getFragmentOffset(chapter: Chapter, blocks: BlockMetrics[], fragment?: Fragment): number {
  const { blockIndex = 0, firstLineIndex = 0 } = fragment ?? {};
  const { textStart = 0, text = '' } = chapter.body[blockIndex] ?? {};
  const fullLineCount = (blocks[blockIndex]?.lineCount ?? 0) - 0.5;
  const characterIndex = textStart + (text.length * firstLineIndex) / fullLineCount;
  // Offset 0 is the cover, so the text starts just after it.
  return Math.min(1, Math.max(0.5, characterIndex) / chapter.textLength);
}

/** Returns a chapter's pages, with those that open or close the case. */
export function createPages(
  chapter: Chapter,
  chapterCount: number,
  blocks: BlockMetrics[],
  fragmentsByPage: Fragment[][]
): Page[] {
  const textPages = fragmentsByPage.map<TextPage>((fragments, index) => ({
    kind: 'text',
    offset: getFragmentOffset(chapter, blocks, fragments[0]),
    chapter,
    fragments,
    number: index + 1,
    textPageCount: fragmentsByPage.length,
  }));
  return [
    ...(chapter.index === 0 ? FRONT_PAGES : []),
    ...textPages,
    ...(chapter.index === chapterCount - 1 ? [CLOSING_PAGE] : []),
  ];
}

/** Returns the one spread of a chapter that is locked, failed to load or is loading. */
export function createPlaceholderPages(pagesPerSpread: number): Page[] {
  const placeholder: Page = { kind: 'placeholder', offset: 0 };
  return pagesPerSpread === 1 ? [placeholder] : [{ kind: 'heading', offset: 0 }, placeholder];
}

export function findPageIndex(pages: Page[], offset: number): number {
  if (offset === 0) return 0;
  return Math.max(
    0,
    pages.findLastIndex((page) => page.offset <= offset)
  );
}

export function getSpreadPages(pages: Page[], spreadIndex: number, pagesPerSpread: number): Page[] {
  return pages.slice(spreadIndex * pagesPerSpread, (spreadIndex + 1) * pagesPerSpread);
}

/** A spread that shows the closing page counts as the end of the case. */
export function getSpreadOffset(spreadPages: Page[]): number {
  return spreadPages.includes(CLOSING_PAGE) ? 1 : (spreadPages[0]?.offset ?? 0);
}
