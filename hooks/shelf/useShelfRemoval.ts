import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useIsScreenReaderOn } from '@/hooks/useIsScreenReaderOn';
import { useDataLayer } from '@/providers/data';
import { enqueueWrite } from '@/store/writes/enqueueWrite';
import type { Highlight } from '@/types/api';

export const UNDO_TIMEOUT_MS = 6_000;

/** A removal is queued at once, so closing the app cannot lose it. Undo is a later write. */
export function useShelfRemoval() {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const isScreenReaderOn = useIsScreenReaderOn();
  const [lastRemoval, setLastRemoval] = useState<{ message: string; undo: () => void } | null>(
    null
  );

  useEffect(() => {
    // Reaching the button with a screen reader can take any length of time.
    if (!lastRemoval || isScreenReaderOn) return;
    const timer = setTimeout(() => setLastRemoval(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [lastRemoval, isScreenReaderOn]);

  function removeRecord(message: string, setIsDeleted: (isDeleted: boolean) => void): void {
    setIsDeleted(true);
    AccessibilityInfo.announceForAccessibility(message);
    setLastRemoval({
      message,
      undo: () => {
        setIsDeleted(false);
        setLastRemoval(null);
      },
    });
  }

  return {
    lastRemoval,
    removeCase: (caseId: string) =>
      removeRecord(t('shelf.cases.removed'), (isDeleted) =>
        enqueueWrite(dataLayer, 'shelf', { caseId, isDeleted })
      ),
    removeHighlight: (highlight: Highlight) =>
      removeRecord(t('shelf.highlights.removed'), (isDeleted) =>
        enqueueWrite(dataLayer, 'highlight', { ...highlight, isDeleted })
      ),
  };
}
