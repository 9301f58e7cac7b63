import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getChapterText } from '@/lib/highlights/chapterText';
import { resolveQuote } from '@/lib/highlights/resolution';
import { hasOverlap, mergeRanges, type TextRange } from '@/lib/highlights/textRange';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { selectChapterHighlights } from '@/store/highlights';
import { useAppSelector } from '@/store/hooks';
import { createTimestamp, enqueueWrite } from '@/store/writes/enqueueWrite';
import type { Chapter } from '@/types/api';

/** The server enforces both limits too. */
const MAX_HIGHLIGHTS_PER_CHAPTER = 200;
const MAX_QUOTE_LENGTH = 10_000;

/** The reader's highlights, resolved against the chapter's current text, and their writes. */
export function useChapterHighlights(chapter: Chapter | undefined) {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const highlights = useAppSelector(
    (state) => selectChapterHighlights(state, chapter?.id),
    shallowEqual
  );
  const text = useMemo(() => (chapter ? getChapterText(chapter) : ''), [chapter]);
  const resolvedHighlights = useMemo(
    () =>
      highlights.flatMap((highlight) => {
        const range = resolveQuote(text, highlight);
        return range ? [{ highlight, range }] : [];
      }),
    [highlights, text]
  );
  const highlightedRanges = useMemo(
    () => mergeRanges(resolvedHighlights.map(({ range }) => range)),
    [resolvedHighlights]
  );

  /** Returns false, after telling the reader why, if a limit refuses the highlight. */
  function addHighlight({ start, end }: TextRange): boolean {
    if (!chapter) return false;
    // Read from the store, because a sign-in can come between the render and this call.
    const highlightCount = selectChapterHighlights(dataLayer.store.getState(), chapter.id).length;
    if (highlightCount >= MAX_HIGHLIGHTS_PER_CHAPTER) {
      showToast(t('sync.refused.highlightLimit'), 'danger');
      return false;
    }
    if (end - start > MAX_QUOTE_LENGTH) {
      showToast(t('highlights.tooLong'), 'danger');
      return false;
    }
    enqueueWrite(dataLayer, 'highlight', {
      id: randomUUID(),
      caseId: chapter.caseId,
      chapterId: chapter.id,
      chapterIndex: chapter.index,
      language: chapter.language,
      start,
      end,
      quote: text.slice(start, end),
      isDeleted: false,
      createdAt: createTimestamp(dataLayer),
    });
    return true;
  }

  function removeHighlights(selection: TextRange): void {
    for (const { highlight, range } of resolvedHighlights) {
      if (hasOverlap(range, selection)) {
        enqueueWrite(dataLayer, 'highlight', { ...highlight, isDeleted: true });
      }
    }
  }

  return { text, highlightedRanges, addHighlight, removeHighlights };
}
