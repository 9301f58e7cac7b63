import { useRefetchAt } from '@/hooks/useRefetchAt';
import { useSchedule } from '@/hooks/useSchedule';
import { useServerMinute } from '@/hooks/useServerMinute';
import { findNextRelease, type Release } from '@/lib/schedule';

/**
 * Returns undefined until the schedule has loaded, and null when no case is scheduled. When a
 * release time passes, it refetches what is on screen, since the case list and access change.
 */
export function useNextRelease(): Release | null | undefined {
  const { data: schedule } = useSchedule();
  const now = useServerMinute();
  useRefetchAt(schedule?.nextReleaseAt, now);

  return schedule && findNextRelease(schedule, now);
}
