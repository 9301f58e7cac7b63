import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOP_BAR_HEIGHT } from '@/lib/readerLayout';
import {
  EMPTY_BLOCK_RANGE,
  getOffsetAtScrollY,
  getScrollAnchors,
  getScrollYAtOffset,
  getVisibleBlockRange,
  type ScrollLayout,
} from '@/lib/scrollPosition';
import type { Chapter } from '@/types/api';
import type { PositionController } from '@/types/reader';

/** Scroll views round positions and sizes to device pixels. */
const ROUNDING_TOLERANCE = 2;
/** Bounds the wait for the scroll event of a `scrollTo`, which a gesture can interrupt. */
const RESTORE_TIMEOUT_MS = 400;

function isNear(first: number, second: number): boolean {
  return Math.abs(first - second) <= ROUNDING_TOLERANCE;
}

/**
 * Keeps a scroll view and the reading position in step. A jump or a new layout scrolls the view to
 * the position. Any other scroll, by touch or by screen reader, is the reader's own movement.
 */
export function useScrollPosition(
  chapter: Chapter,
  layout: ScrollLayout | null,
  position: PositionController
) {
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleBlocks = useSharedValue(EMPTY_BLOCK_RANGE);
  const scrollYRef = useRef(0);
  const restoreRef = useRef<{ scrollY: number; deadline: number }>(null);
  const restoredJumpKeyRef = useRef<string>(null);
  const topInset = useSafeAreaInsets().top + TOP_BAR_HEIGHT;
  const anchors = useMemo(
    () => layout && getScrollAnchors(chapter, layout, topInset),
    [chapter, layout, topInset]
  );

  const restorePosition = useEffectEvent(() => {
    if (!layout || !anchors) return;
    const offset = position.getOffset();
    const isJump = restoredJumpKeyRef.current !== position.jumpKey;
    restoredJumpKeyRef.current = position.jumpKey;
    // The whole header has offset 0 and the whole footer 1: a new layout does not scroll them away.
    const isAtOffset = !isJump && getOffsetAtScrollY(anchors, scrollYRef.current) === offset;
    const scrollY = isAtOffset ? scrollYRef.current : getScrollYAtOffset(anchors, offset);
    if (!isNear(scrollY, scrollYRef.current)) {
      restoreRef.current = { scrollY, deadline: performance.now() + RESTORE_TIMEOUT_MS };
    }
    scrollYRef.current = scrollY;
    scrollViewRef.current?.scrollTo({ y: scrollY, animated: false });
    visibleBlocks.set(getVisibleBlockRange(layout, scrollY));
  });
  useEffect(() => restorePosition(), [anchors, position.jumpKey]);

  /** Returns the distance that the reader scrolled, or 0 if the app or a resize caused `event`. */
  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    if (!layout || !anchors) return 0;
    const isResizing =
      !isNear(contentSize.height, layout.contentHeight) ||
      !isNear(layoutMeasurement.height, layout.viewportHeight);
    const restore = restoreRef.current;
    const isRestoring = restore !== null && performance.now() < restore.deadline;
    if (restore && isNear(contentOffset.y, restore.scrollY)) restoreRef.current = null;
    if (isResizing || isRestoring || isNear(contentOffset.y, scrollYRef.current)) return 0;

    const distance = contentOffset.y - scrollYRef.current;
    scrollYRef.current = contentOffset.y;
    visibleBlocks.set(getVisibleBlockRange(layout, contentOffset.y));
    position.trackOffset(getOffsetAtScrollY(anchors, contentOffset.y));
    return distance;
  }

  return { scrollViewRef, visibleBlocks, trackScroll };
}
