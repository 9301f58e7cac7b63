import { useCallback } from 'react';
import { getServerTime } from '@/store/clockSlice';
import { useAppStore } from '@/store/hooks';

/** Returns a stable function that gives the server's current time, in ms since the epoch. */
export function useGetServerTime(): () => number {
  const store = useAppStore();
  return useCallback(() => getServerTime(store.getState()), [store]);
}
