import type { Schedule } from '@/types/api';

export type Release = { releaseTime: number; caseNumber: number };

/** Oldest first. A cached schedule can list releases that have passed. */
export function listReleases({ upcomingReleaseTimes, nextCaseNumber }: Schedule): Release[] {
  if (nextCaseNumber === null) return [];
  return upcomingReleaseTimes.map((time, index) => ({
    releaseTime: Date.parse(time),
    caseNumber: nextCaseNumber + index,
  }));
}

/** Finds the first release after `now`. It stays right while the schedule is an old, cached one. */
export function findNextRelease(schedule: Schedule, now: number): Release | null {
  return listReleases(schedule).find(({ releaseTime }) => releaseTime > now) ?? null;
}
