import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';
import { isCaseFinished } from '@/lib/readingPosition';
import { useDataLayer } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { saveProgress, selectLatestProgress, selectProgress } from '@/store/progress';
import type { CaseSummary, ReadingPosition, ReadingProgress } from '@/types/api';

/** Renders its caller at every saved position of the case, so call it in a small component. */
export function useProgress(caseId: string): ReadingProgress | undefined {
  return useAppSelector((state) => selectProgress(state, caseId), shallowEqual);
}

/** The progress of the case that was read last. */
export function useLatestProgress(): ReadingProgress | undefined {
  return useAppSelector(selectLatestProgress, shallowEqual);
}

/** The progress of the unfinished case, among `cases`, that was read last. */
export function useUnfinishedProgress(cases: CaseSummary[]): ReadingProgress | undefined {
  function isUnfinished(record: ReadingProgress): boolean {
    const caseSummary = cases.find(({ id }) => id === record.caseId);
    return !!caseSummary && !isCaseFinished(record, caseSummary.chapterCount);
  }
  return useAppSelector((state) => selectLatestProgress(state, isUnfinished), shallowEqual);
}

/** Returns a stable function. Call it only for the reader's own movement. */
export function useSaveProgress(): (position: ReadingPosition) => void {
  const dataLayer = useDataLayer();
  return useCallback((position) => saveProgress(dataLayer, position), [dataLayer]);
}
