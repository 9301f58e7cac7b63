import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useProfile } from '@/hooks/useProfile';
import { useServerMinute } from '@/hooks/useServerMinute';
import { hasFullAccessAt } from '@/lib/access';
import type { CaseAccess } from '@/types/api';

/**
 * Whether the timeline, map, theories and audio are open now. Cached access ends at its
 * `fullAccessUntil` without a request; the refetch at that time picks up a renewal.
 */
export function useHasFullAccess(access: CaseAccess | undefined): boolean {
  const queryClient = useQueryClient();
  const { data: profile } = useProfile();
  const now = useServerMinute();
  const hasExpired = !!access?.fullAccessUntil && Date.parse(access.fullAccessUntil) <= now;

  useEffect(() => {
    if (hasExpired) void queryClient.invalidateQueries();
  }, [hasExpired, queryClient]);

  return !!access && hasFullAccessAt(access, now, profile);
}
