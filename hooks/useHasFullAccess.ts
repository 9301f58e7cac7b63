import { useProfile } from '@/hooks/useProfile';
import { useRefetchAt } from '@/hooks/useRefetchAt';
import { useServerMinute } from '@/hooks/useServerMinute';
import { hasFullAccessAt } from '@/lib/access';
import type { CaseAccess } from '@/types/api';

/**
 * Whether the timeline, map, theories and audio are open now. Cached access ends at its
 * `fullAccessUntil` without a request; the refetch at that time picks up a renewal.
 */
export function useHasFullAccess(access: CaseAccess | undefined): boolean {
  const { data: profile } = useProfile();
  const now = useServerMinute();
  useRefetchAt(access?.fullAccessUntil, now);

  return !!access && hasFullAccessAt(access, now, profile);
}
