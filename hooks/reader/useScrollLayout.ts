import { useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ScrollLayout } from '@/lib/scrollPosition';

type Measurements = Partial<Omit<ScrollLayout, 'blockHeights'>> & { blockHeights: number[] };

/**
 * Collects the heights that the scroll view and its children report one by one. `layout` changes
 * once for each batch of them, and is null until all `blockCount` blocks are measured.
 */
export function useScrollLayout(blockCount: number) {
  const [layout, setLayout] = useState<ScrollLayout | null>(null);
  const measurementsRef = useRef<Measurements>({ blockHeights: [] });
  const frameRef = useRef<number>(null);

  useEffect(() => () => cancelAnimationFrame(frameRef.current ?? 0), []);

  function publishLayout() {
    frameRef.current = null;
    const { viewportHeight, contentHeight, headerHeight } = measurementsRef.current;
    const blockHeights = measurementsRef.current.blockHeights.slice(0, blockCount);
    const measuredCount = blockHeights.filter(Number.isFinite).length;
    // A screen that is covered by another one can report a height of 0.
    if (!viewportHeight || !contentHeight || !headerHeight || measuredCount < blockCount) return;
    setLayout({ viewportHeight, contentHeight, headerHeight, blockHeights });
  }

  function recordHeight(name: keyof Omit<ScrollLayout, 'blockHeights'> | number, height: number) {
    if (typeof name === 'number') {
      measurementsRef.current.blockHeights[name] = height;
    } else {
      measurementsRef.current[name] = height;
    }
    frameRef.current ??= requestAnimationFrame(publishLayout);
  }

  return {
    layout,
    onViewportLayout: (event: LayoutChangeEvent) =>
      recordHeight('viewportHeight', event.nativeEvent.layout.height),
    onHeaderLayout: (event: LayoutChangeEvent) =>
      recordHeight('headerHeight', event.nativeEvent.layout.height),
    onBlockLayout: (blockIndex: number, event: LayoutChangeEvent) =>
      recordHeight(blockIndex, event.nativeEvent.layout.height),
    onContentSizeChange: (_width: number, height: number) => recordHeight('contentHeight', height),
  };
}
