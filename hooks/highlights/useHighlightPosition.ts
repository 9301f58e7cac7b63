import { useMemo, useState } from 'react';
import { useChapter } from '@/hooks/useChapter';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getChapterText } from '@/lib/highlights/chapterText';
import { resolveQuote } from '@/lib/highlights/resolution';
import type { ChapterPosition } from '@/lib/readingPosition';
import { selectHighlights } from '@/store/highlights';
import { useAppStore } from '@/store/hooks';

/** A scroll opens this many characters early, so that the passage clears the top bar. */
const LEAD_LENGTH = 100;

/**
 * Returns the position of a highlight, measured in the chapter in which it was made: a fraction of
 * the text also holds in another language. It is the chapter's start until that chapter has loaded.
 */
export function useHighlightPosition(highlightId: string | undefined): ChapterPosition | null {
  const store = useAppStore();
  // Read once, so that removing the highlight does not move the page.
  const [highlight] = useState(() =>
    selectHighlights(store.getState()).find(({ id }) => id === highlightId)
  );
  const { data: chapter } = useChapter(highlight?.chapterId);
  // In a spread, an earlier position can be on the previous page.
  const leadLength = useIsTablet() ? 0 : LEAD_LENGTH;

  return useMemo(() => {
    if (!highlight) return null;
    const { chapterIndex } = highlight;
    if (!chapter) return { chapterIndex, offset: 0 };
    const { start } = resolveQuote(getChapterText(chapter), highlight) ?? highlight;
    // Offset 0 is the top of the title section, so the text starts just after it.
    const textOffset = Math.max(1, start - leadLength);
    return { chapterIndex, offset: Math.min(1, textOffset / chapter.textLength) };
  }, [highlight, chapter, leadLength]);
}
