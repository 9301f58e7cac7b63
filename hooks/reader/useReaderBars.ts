import { useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';

/** The bars return within this distance of either end of the page. */
const EDGE_DISTANCE = 24;
/** The cover is behind the top bar until the page has scrolled this far. */
const COVER_SCROLL_DISTANCE = 200;

/**
 * Hides the bars when the reader scrolls on, and shows them on a tap and at both ends of the page.
 * They never hide while `isPinned`, or from a screen reader, whose users cannot tap the page.
 */
export function useReaderBars({ hasCover = false, isPinned = false }) {
  const isAlwaysShown = useIsScreenReaderOn() || isPinned;
  const [isHidden, setIsHidden] = useState(false);
  const [isNearTop, setIsNearTop] = useState(true);
  const isOverCover = hasCover && isNearTop;

  /** `readerDistance` is how far the reader scrolled; it is 0 when the app caused `event`. */
  function handleScroll(event: NativeScrollEvent, readerDistance: number) {
    const scrollY = event.contentOffset.y;
    const remainingDistance = event.contentSize.height - event.layoutMeasurement.height - scrollY;
    setIsNearTop(scrollY < COVER_SCROLL_DISTANCE);
    if (Math.min(scrollY, remainingDistance) < EDGE_DISTANCE) {
      setIsHidden(false);
    } else if (readerDistance > 0) {
      setIsHidden(true);
    }
  }

  return {
    isOverCover,
    isTopBarShown: isAlwaysShown || !isHidden,
    isBottomBarShown: isAlwaysShown || (!isHidden && !isOverCover),
    toggleBars: () => setIsHidden((wasHidden) => !wasHidden),
    hideBars: () => setIsHidden(true),
    handleScroll,
  };
}
