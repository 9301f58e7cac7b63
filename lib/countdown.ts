import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInWeek,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

export type Countdown = { days: number; hours: number; minutes: number };

/** Rounds up to whole minutes, so that it reads zero only once `targetTime` is reached. */
export function getCountdown(targetTime: number, now: number): Countdown {
  const totalMinutes = Math.max(0, Math.ceil((targetTime - now) / millisecondsInMinute));
  return {
    days: Math.floor(totalMinutes / minutesInDay),
    hours: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
}

/** Rounds up to whole hours, for a display that is not updated every minute. */
export function getCountdownInHours(targetTime: number, now: number): Countdown {
  const hourCount = Math.ceil((targetTime - now) / millisecondsInHour);
  return getCountdown(now + hourCount * millisecondsInHour, now);
}

/** Releases fall on whole minutes, so a countdown changes exactly when the minute does. */
export function getDelayToNextMinute(now: number): number {
  return millisecondsInMinute - (now % millisecondsInMinute);
}

export function isInReleaseWeek(releaseTime: number, now: number): boolean {
  return now < releaseTime + millisecondsInWeek;
}
