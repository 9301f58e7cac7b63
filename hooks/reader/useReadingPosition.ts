import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useDeferredSave } from '@/hooks/reader/useDeferredSave';
import { useProgress } from '@/hooks/useProgress';
import { getOpeningPosition, type ChapterPosition } from '@/lib/readingPosition';
import type { ChapterSummary } from '@/types/api';
import type { PositionController } from '@/types/reader';

/**
 * Follows `requestedPosition`, or else the stored position, which another device may update, until
 * the reader first moves.
 * Only `trackOffset` and `jumpTo` write progress, and never for a locked chapter.
 */
export function useReadingPosition(
  caseId: string,
  chapters: ChapterSummary[] | undefined,
  requestedChapterIndex: number | null,
  requestedPosition: ChapterPosition | null
): PositionController {
  const storedPosition = useProgress(caseId);
  const savePosition = useDeferredSave(caseId);
  const [ownJump, setOwnJump] = useState<ChapterPosition | null>(null);
  const [jumpCount, setJumpCount] = useState(0);
  const jump =
    ownJump ?? requestedPosition ?? getOpeningPosition(storedPosition, requestedChapterIndex);
  const chapterIndex = Math.min(jump.chapterIndex, (chapters?.length ?? Infinity) - 1);
  const jumpKey = `${jumpCount}:${chapterIndex}:${jump.offset}`;
  const trackedRef = useRef<{ jumpKey: string; offset: number }>(null);
  const liveOffset = useSharedValue(jump.offset);

  useEffect(() => liveOffset.set(jump.offset), [jumpKey, jump.offset, liveOffset]);

  function getOffset(): number {
    return trackedRef.current?.jumpKey === jumpKey ? trackedRef.current.offset : jump.offset;
  }

  function trackOffset(offset: number) {
    if (offset === getOffset()) return;
    if (!ownJump) setOwnJump(jump);
    trackedRef.current = { jumpKey, offset };
    liveOffset.set(offset);
    savePosition({ chapterIndex, offset });
  }

  function jumpTo(position: ChapterPosition) {
    setOwnJump(position);
    setJumpCount((count) => count + 1);
    if (!chapters?.[position.chapterIndex]?.isLocked) savePosition(position);
  }

  return { chapterIndex, jumpKey, liveOffset, getOffset, trackOffset, jumpTo };
}
