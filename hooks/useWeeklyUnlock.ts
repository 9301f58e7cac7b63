import { useProfile } from '@/hooks/useProfile';
import { useServerMinute } from '@/hooks/useServerMinute';
import type { WeeklyUnlock } from '@/types/api';

/**
 * Undefined for a guest and until the profile has loaded. A cached, used unlock becomes available
 * at `nextAvailableAt` without a request.
 */
export function useWeeklyUnlock(): WeeklyUnlock | undefined {
  const weeklyUnlock = useProfile().data?.weeklyUnlock;
  const now = useServerMinute();
  if (!weeklyUnlock || now < Date.parse(weeklyUnlock.nextAvailableAt)) return weeklyUnlock;
  return { ...weeklyUnlock, isAvailable: true, caseId: null };
}
