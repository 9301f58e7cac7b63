import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useSaveProgress } from '@/hooks/useProgress';
import type { ChapterPosition } from '@/lib/readingPosition';

export const SAVE_DELAY_MS = 600;

/**
 * Returns a function that saves a position once it has been the latest for `SAVE_DELAY_MS`.
 * An unsaved position is also saved on unmount and when the app leaves the foreground.
 */
export function useDeferredSave(caseId: string): (position: ChapterPosition) => void {
  const saveProgress = useSaveProgress();
  const unsavedPositionRef = useRef<ChapterPosition>(null);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function flushPosition() {
    const position = unsavedPositionRef.current;
    unsavedPositionRef.current = null;
    clearTimeout(timeoutRef.current);
    if (position) saveProgress({ caseId, ...position });
  }

  const handleLeave = useEffectEvent(flushPosition);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleLeave());
    return () => {
      subscription.remove();
      handleLeave();
    };
  }, []);

  return (position) => {
    unsavedPositionRef.current = position;
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(flushPosition, SAVE_DELAY_MS);
  };
}
