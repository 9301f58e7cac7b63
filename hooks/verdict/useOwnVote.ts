import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { useDataLayer } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { selectOwnVote } from '@/store/votes';
import { enqueueWrite } from '@/store/writes/enqueueWrite';
import { SYNC_NOTICE_DELAY_MS } from '@/store/writes/willSyncToasts';

/** Whether `condition` has been true for `delayMs` without interruption. */
function useIsTrueFor(condition: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [condition, delayMs]);
  return condition && hasElapsed;
}

export function useOwnVote(caseId: string) {
  const dataLayer = useDataLayer();
  const requireAccount = useRequireAccount();
  const isOffline = useIsOffline();
  const vote = useAppSelector((state) => selectOwnVote(state, caseId), shallowEqual);
  const isQueued = vote?.isQueued ?? false;
  const isSendSlow = useIsTrueFor(isQueued, SYNC_NOTICE_DELAY_MS);
  const isSyncDelayed = isQueued && (isOffline || isSendSlow);

  /** For a guest, the vote is cast and `onSubmitted` is called after the sign-in. */
  function submitVote(optionId: string, onSubmitted: () => void): void {
    requireAccount(() => {
      enqueueWrite(dataLayer, 'vote', { caseId, optionId });
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      onSubmitted();
    });
  }

  return { vote, isSyncDelayed, submitVote };
}
