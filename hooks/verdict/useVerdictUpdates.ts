import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useDataLayer } from '@/providers/data';

/** On focus, pulls the reader's own vote, which another device may have changed, and goes live. */
export function useVerdictUpdates(caseId: string): void {
  const { synchronizer, eventConnection } = useDataLayer();
  useFocusEffect(
    useCallback(() => {
      synchronizer.synchronizeNow();
      return eventConnection.watchResults(caseId);
    }, [synchronizer, eventConnection, caseId])
  );
}
