import * as Haptics from 'expo-haptics';
import { useMemo, useState } from 'react';
import { useChapterHighlights } from '@/hooks/highlights/useChapterHighlights';
import { useScreenBack } from '@/hooks/useHardwareBack';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useStableCallback } from '@/hooks/useStableCallback';
import { getSurroundingBlocks, groupRangesByBlock } from '@/lib/highlights/chapterText';
import {
  findSentenceContaining,
  findSentenceFrom,
  moveNearestEnd,
} from '@/lib/highlights/selection';
import type { TextSpan } from '@/lib/highlights/spans';
import { containsRange, hasOverlap, type TextRange } from '@/lib/highlights/textRange';
import type { TextMarks } from '@/providers/highlighting';
import type { Chapter } from '@/types/api';

/** An open selection, with what can be done to it. */
export type TextSelection = {
  chapter: Chapter;
  range: TextRange;
  quote: string;
  /** False when the whole selection is highlighted already. */
  canHighlight: boolean;
  canRemove: boolean;
  setRange: (range: TextRange) => void;
  addHighlight: () => void;
  removeHighlights: () => void;
  close: () => void;
};

/**
 * Selecting and highlighting in one chapter, independent of its layout. Provide `marks` through
 * `TextMarksContext`. `onTap` receives the taps on unmarked text while no selection is open.
 */
export function useTextSelection(chapter: Chapter | undefined, onTap: () => void) {
  const requireAccount = useRequireAccount();
  const { text, highlightedRanges, addHighlight, removeHighlights } = useChapterHighlights(chapter);
  const [state, setState] = useState<{ text: string; range: TextRange } | null>(null);
  // A correction that arrives during a selection invalidates its offsets.
  const range = state?.text === text ? state.range : null;
  const close = () => setState(null);
  useScreenBack(range !== null, close);

  function setRange(nextRange: TextRange | undefined): void {
    if (!nextRange) return;
    setState({ text, range: nextRange });
    void Haptics.selectionAsync();
  }

  const findHighlightedRange = (span: TextSpan) =>
    highlightedRanges.find((candidate) => containsRange(candidate, span));

  const onPress = useStableCallback((span: TextSpan) => {
    const nextRange = range ? moveNearestEnd(range, span.target) : findHighlightedRange(span);
    if (nextRange) {
      setRange(nextRange);
    } else {
      onTap();
    }
  });
  const onLongPress = useStableCallback((span: TextSpan) =>
    setRange(
      findHighlightedRange(span) ?? (chapter && findSentenceContaining(chapter, span.target))
    )
  );
  const handlers = useMemo(() => ({ onPress, onLongPress }), [onPress, onLongPress]);
  const highlightsByBlock = useMemo(
    () => groupRangesByBlock(chapter?.body ?? [], highlightedRanges),
    [chapter, highlightedRanges]
  );
  const marks = useMemo<TextMarks | null>(() => {
    if (!chapter) return null;
    const wordBlocks = new Set(range ? getSurroundingBlocks(chapter.body, range) : []);
    return {
      language: chapter.language,
      highlightsByBlock,
      selection: range,
      wordBlocks,
      handlers,
    };
  }, [chapter, highlightsByBlock, range, handlers]);

  const selection: TextSelection | null =
    chapter && range
      ? {
          chapter,
          range,
          quote: text.slice(range.start, range.end),
          canHighlight: !highlightedRanges.some((candidate) => containsRange(candidate, range)),
          canRemove: highlightedRanges.some((candidate) => hasOverlap(candidate, range)),
          setRange,
          addHighlight: () =>
            requireAccount(() => {
              if (addHighlight(range)) close();
            }),
          removeHighlights: () => {
            removeHighlights(range);
            close();
          },
          close,
        }
      : null;

  /** `offset` is a fraction, 0 to 1, of the chapter's text. */
  function selectSentenceAt(offset: number): void {
    if (chapter) setRange(findSentenceFrom(chapter, Math.floor(offset * text.length)));
  }

  return { marks, selection, selectSentenceAt };
}
