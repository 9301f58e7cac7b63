import { useState } from 'react';
import { useFurthestPosition } from '@/hooks/reader/useFurthestPosition';

/** Offers the furthest position while it is in a later chapter than any opened or declined here. */
export function useContinueOffer(caseId: string, chapterIndex: number) {
  const furthestPosition = useFurthestPosition(caseId);
  const [lastKnownIndex, setLastKnownIndex] = useState(chapterIndex);
  if (chapterIndex > lastKnownIndex) setLastKnownIndex(chapterIndex);

  return {
    offeredPosition: furthestPosition.chapterIndex > lastKnownIndex ? furthestPosition : null,
    declineOffer: () => setLastKnownIndex(furthestPosition.chapterIndex),
  };
}
