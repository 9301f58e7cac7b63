import { useState } from 'react';
import { useFurthestPosition } from '@/hooks/reader/useFurthestPosition';
import { isCaseFinished } from '@/lib/readingPosition';
import type { CaseSummary } from '@/types/api';

/**
 * Offers the furthest position while it is in a later chapter than any opened or declined here.
 * A finished case has nothing to continue.
 */
export function useContinueOffer({ id, chapterCount }: CaseSummary, chapterIndex: number) {
  const furthestPosition = useFurthestPosition(id);
  const [lastKnownIndex, setLastKnownIndex] = useState(chapterIndex);
  if (chapterIndex > lastKnownIndex) setLastKnownIndex(chapterIndex);

  const isOffered =
    furthestPosition.chapterIndex > lastKnownIndex &&
    !isCaseFinished(furthestPosition, chapterCount);

  return {
    offeredPosition: isOffered ? furthestPosition : null,
    declineOffer: () => setLastKnownIndex(furthestPosition.chapterIndex),
  };
}
