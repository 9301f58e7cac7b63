import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Refetches what is on screen once `now` reaches `time`, an ISO 8601 timestamp. */
export function useRefetchAt(time: string | null | undefined, now: number): void {
  const queryClient = useQueryClient();
  const isDue = !!time && Date.parse(time) <= now;

  useEffect(() => {
    if (isDue) void queryClient.invalidateQueries();
  }, [isDue, queryClient]);
}
