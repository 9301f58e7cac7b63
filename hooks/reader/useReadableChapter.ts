import { hasErrorCode } from '@/api/errors';
import { useChapter } from '@/hooks/useChapter';
import { useIsSignedIn } from '@/hooks/useIsSignedIn';
import type { ChapterSummary } from '@/types/api';

/** Loads a chapter unless it is locked. A sign-in loads it without waiting for the case to reload. */
export function useReadableChapter(chapterSummary: ChapterSummary) {
  const isSignedIn = useIsSignedIn();
  const isListedAsLocked = chapterSummary.isLocked && !isSignedIn;
  const { data, error, refetch } = useChapter(isListedAsLocked ? undefined : chapterSummary.id);
  const isLocked = isListedAsLocked || (!isSignedIn && hasErrorCode(error, 'account_required'));
  return { chapter: isLocked ? undefined : data, isLocked, hasFailed: !!error, retry: refetch };
}
