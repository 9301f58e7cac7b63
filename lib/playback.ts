import { millisecondsInSecond } from 'date-fns/constants';
import type { AudioTrack } from '@/types/api';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 2] as const;
export const SKIP_SEC = 15;
export const SLEEP_TIMER_MINUTES = [5, 15, 30, 45, 60] as const;

/** A voice's recording without its signed URL, which is never stored. */
export type Track = Omit<AudioTrack, 'url'>;
export type Speed = (typeof SPEEDS)[number];
/** A number is minutes of playback. */
export type SleepTimer = number | 'chapterEnd' | null;

/** Returns the track in `voiceId`, or the first one if the chapter lacks that voice. */
export function findTrack<Item extends Track>(
  tracks: Item[],
  voiceId: string | null
): Item | undefined {
  return tracks.find((track) => track.voiceId === voiceId) ?? tracks[0];
}

/** Formats whole seconds as m:ss, or from one hour as h:mm:ss. */
export function formatDuration(durationSec: number): string {
  const clockTime = new Date(durationSec * millisecondsInSecond).toISOString().slice(11, 19);
  return clockTime.replace(/^(00:)?0?/, '');
}
