import { useEffect, useEffectEvent, useState } from 'react';
import { findPageIndex, getSpreadOffset, getSpreadPages, type Page } from '@/lib/spread/pages';
import type { PositionController } from '@/types/reader';

/** The duration of the pager's animation, which a change of chapter would cut short. */
export const TURN_DURATION_MS = 300;

/**
 * Keeps the spread in view and the reading position in step. A jump or a new pagination shows the
 * page that holds the position, and writes nothing. A `spreadIndex` of -1 or `spreadCount` is a
 * turn into the previous or next chapter.
 */
export function useSpreadPosition(
  pages: Page[],
  pagesPerSpread: number,
  position: PositionController
) {
  const { chapterIndex, jumpKey } = position;
  // Pages without text share an offset, so the offset alone cannot identify the last turn's page.
  const [lastTurn, setLastTurn] = useState<{ pages: Page[]; jumpKey: string; pageIndex: number }>();
  const pageIndex =
    lastTurn?.pages === pages && lastTurn.jumpKey === jumpKey
      ? lastTurn.pageIndex
      : findPageIndex(pages, position.getOffset());
  const spreadIndex = Math.floor(pageIndex / pagesPerSpread);
  const spreadCount = Math.ceil(pages.length / pagesPerSpread);
  const hasText = pages.some(({ kind }) => kind === 'text');
  const isOutsideChapter = spreadIndex < 0 || spreadIndex >= spreadCount;

  const openAdjacentChapter = useEffectEvent(() =>
    position.jumpTo(
      spreadIndex < 0
        ? { chapterIndex: chapterIndex - 1, offset: 1 }
        : { chapterIndex: chapterIndex + 1, offset: 0 }
    )
  );
  useEffect(() => {
    if (!isOutsideChapter) return;
    const timeout = setTimeout(() => openAdjacentChapter(), TURN_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOutsideChapter]);

  function turnTo(nextIndex: number) {
    setLastTurn({ pages, jumpKey, pageIndex: nextIndex * pagesPerSpread });
    if (!hasText || nextIndex < 0) return;
    const spreadPages = getSpreadPages(pages, nextIndex, pagesPerSpread);
    position.trackOffset(nextIndex < spreadCount ? getSpreadOffset(spreadPages) : 1);
  }

  return { spreadIndex, spreadCount, hasText, turnTo };
}
