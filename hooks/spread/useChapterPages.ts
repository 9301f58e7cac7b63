import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import type { PageStyle } from '@/lib/pageStyle';
import { createPages } from '@/lib/spread/pages';
import { paginateBlocks, type ChapterMetrics } from '@/lib/spread/pagination';
import type { CaseDetail, Chapter } from '@/types/api';

/**
 * Paginates `chapter`. While `pages` is null, mount a `ChapterMeasurer` with `measurementKey` as
 * its key, and pass its result to `saveMetrics`.
 */
export function useChapterPages(
  caseDetail: CaseDetail,
  chapter: Chapter | undefined,
  { fontSize, lineHeight, blockSpacing }: PageStyle,
  { textWidth, pageHeight }: { textWidth: number; pageHeight: number }
) {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const interfaceLanguage = useLanguage();
  // Everything that can change the height of a block. The window's height bounds illustrations.
  const measurementKey = [
    [chapter?.id, chapter?.revision, caseDetail.isFallback, interfaceLanguage],
    [fontSize, lineHeight, fontScale, textWidth, windowHeight],
  ].join();
  const [measurement, setMeasurement] = useState<{ key: string; metrics: ChapterMetrics }>();
  const metrics = measurement?.key === measurementKey ? measurement.metrics : null;
  const chapterCount = caseDetail.chapters.length;

  const pages = useMemo(() => {
    if (!chapter || !metrics || pageHeight <= 0) return null;
    const { blocks, headerHeight } = metrics;
    const fragmentsByPage = paginateBlocks(blocks, { pageHeight, headerHeight, blockSpacing });
    return createPages(chapter, chapterCount, blocks, fragmentsByPage);
  }, [chapter, chapterCount, metrics, pageHeight, blockSpacing]);

  return {
    pages,
    measurementKey,
    saveMetrics: (newMetrics: ChapterMetrics) =>
      setMeasurement({ key: measurementKey, metrics: newMetrics }),
  };
}
