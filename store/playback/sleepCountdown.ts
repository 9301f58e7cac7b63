import { millisecondsInMinute } from 'date-fns/constants';
import { createObservableValue } from '@/lib/observableValue';

/** Counts playback time from the player's events, because Android pauses timers while locked. */
export function createSleepCountdown() {
  const remainingMs = createObservableValue<number | null>(null);
  let lastTickMs: number | null = null;

  return {
    remainingMs,
    setMinutes(minutes: number | null): void {
      lastTickMs = null;
      remainingMs.set(minutes === null ? null : minutes * millisecondsInMinute);
    },
    /** Returns true when the time has run out. Time while `isPlaying` is false does not count. */
    recordTick(isPlaying: boolean): boolean {
      const previousMs = remainingMs.get();
      if (previousMs === null) return false;
      const nowMs = Date.now();
      const nextMs = previousMs - Math.max(0, nowMs - (lastTickMs ?? nowMs));
      lastTickMs = isPlaying ? nowMs : null;
      remainingMs.set(nextMs);
      return nextMs <= 0;
    },
  };
}
