import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';
import type { PagerProps } from '@/types/pager';

export default function Pager({
  index,
  pageCount,
  direction,
  renderPage,
  onIndexChange,
}: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(index);
  const nativeIndexRef = useRef(index);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const distance = Math.abs(index - nativeIndexRef.current);
    nativeIndexRef.current = index;
    if (distance === 0) return;
    // An animation over a longer distance would pass pages that are not mounted.
    if (distance === 1 && !isMotionReduced) pagerRef.current?.setPage(index);
    else pagerRef.current?.setPageWithoutAnimation(index);
  }, [index, isMotionReduced]);

  // The native view also reports its initial page and each page that the effect above selects.
  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent) {
    if (position === nativeIndexRef.current) return;
    nativeIndexRef.current = position;
    onIndexChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      layoutDirection={direction}
      onPageSelected={handlePageSelected}
      style={{ flex: 1 }}>
      {Array.from({ length: pageCount }, (_, pageIndex) => (
        <View key={pageIndex} collapsable={false} aria-hidden={pageIndex !== index}>
          {Math.abs(pageIndex - index) <= 1 && renderPage(pageIndex)}
        </View>
      ))}
    </PagerView>
  );
}
