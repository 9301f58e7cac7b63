import { useState } from 'react';
import { hasErrorCode } from '@/api/errors';
import { useChapter } from '@/hooks/useChapter';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import type { ChapterSummary } from '@/types/api';

/** Loads a chapter unless it is locked. A sign-in loads it without waiting for the case to reload. */
export function useReadableChapter(chapterSummary: ChapterSummary) {
  const isSignedIn = useIsSignedIn();
  const [isRetrying, setIsRetrying] = useState(false);
  const isListedAsLocked = chapterSummary.isLocked && !isSignedIn;
  const { data, error, isFetchedAfterMount, refetch } = useChapter(
    isListedAsLocked ? undefined : chapterSummary.id
  );
  const isLocked = isListedAsLocked || (!isSignedIn && hasErrorCode(error, 'account_required'));
  // `error` is reset by every automatic refetch, which must not bring the skeleton back.
  const hasFailed = !data && (!!error || isFetchedAfterMount) && !isRetrying;

  function retry(): void {
    setIsRetrying(true);
    void refetch().finally(() => setIsRetrying(false));
  }

  return { chapter: isLocked ? undefined : data, isLocked, hasFailed, retry };
}
