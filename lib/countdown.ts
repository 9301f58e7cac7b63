import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

const ROUND_UP = { roundingMethod: 'ceil' } as const;

export type Countdown = { days: number; hours: number; minutes: number };

/** Rounds up to whole minutes, so that it reads zero only once `targetTime` is reached. */
export function getCountdown(targetTime: number, now: number): Countdown {
  const totalMinutes = Math.max(0, differenceInMinutes(targetTime, now, ROUND_UP));
  return {
    days: Math.floor(totalMinutes / minutesInDay),
    hours: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
}

/** Rounds up to whole hours, for a display that is not updated every minute. */
export function getCountdownInHours(targetTime: number, now: number): Countdown {
  const hourCount = differenceInHours(targetTime, now, ROUND_UP);
  return getCountdown(now + hourCount * millisecondsInHour, now);
}

/** Releases fall on whole minutes, so a countdown changes exactly when the minute does. */
export function getDelayToNextMinute(now: number): number {
  return millisecondsInMinute - (now % millisecondsInMinute);
}

/** `addWeeks` would follow the device's daylight saving time, and release weeks are in UTC. */
export function isInReleaseWeek(releaseTime: number, now: number): boolean {
  return now < releaseTime + millisecondsInWeek;
}
