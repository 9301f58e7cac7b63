import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsPremium } from '@/hooks/premium/useIsPremium';
import { useServerMinute } from '@/hooks/useServerMinute';
import type { CaseAccess } from '@/types/api';

/**
 * Whether the timeline, map, theories and audio are open now. Cached access ends at its
 * `fullAccessUntil` without a request; the refetch at that time picks up a renewal. Until
 * that refetch succeeds, a renewing subscriber keeps access for as long as `hasPremium` allows.
 */
export function useHasFullAccess(access: CaseAccess | undefined): boolean {
  const queryClient = useQueryClient();
  const isPremium = useIsPremium();
  const now = useServerMinute();
  const hasExpired = !!access?.fullAccessUntil && Date.parse(access.fullAccessUntil) <= now;

  useEffect(() => {
    if (hasExpired) void queryClient.invalidateQueries();
  }, [hasExpired, queryClient]);

  return !!access?.hasFullAccess && (!hasExpired || isPremium);
}
