import { useCallback } from 'react';
import { useDataLayer } from '@/providers/data';
import { useAppSelector } from '@/store/hooks';
import { endSession } from '@/store/session';
import { selectIsSessionExpired } from '@/store/sessionSlice';
import { selectQueuedWrites } from '@/store/writeQueueSlice';

/** True when the server refused the token, and the account's data is still on the device. */
export function useIsSessionExpired(): boolean {
  return useAppSelector(selectIsSessionExpired);
}

export function useUnsentWriteCount(): number {
  return useAppSelector((state) => selectQueuedWrites(state).length);
}

export function useSignOut(): () => Promise<void> {
  const dataLayer = useDataLayer();
  return useCallback(() => endSession(dataLayer), [dataLayer]);
}
