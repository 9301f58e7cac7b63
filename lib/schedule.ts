import type { Schedule } from '@/types/api';

export type Release = { releaseTime: number; caseNumber: number };

/** Finds the first release after `now`. It stays right while the schedule is an old, cached one. */
export function findNextRelease(schedule: Schedule, now: number): Release | null {
  const { upcomingReleaseTimes, nextCaseNumber } = schedule;
  if (nextCaseNumber === null) return null;
  const releases = upcomingReleaseTimes.map((time, index) => ({
    releaseTime: Date.parse(time),
    caseNumber: nextCaseNumber + index,
  }));
  return releases.find(({ releaseTime }) => releaseTime > now) ?? null;
}
