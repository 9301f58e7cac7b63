import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import type { Speed } from '@/lib/playback';
import { usePlaybackController } from '@/providers/playback';
import { useAppSelector } from '@/store/hooks';
import type { Playback } from '@/store/playbackSlice';

/** Does not change with the position. */
export function usePlayback(): Playback | null {
  return useAppSelector((state) => state.playback);
}

export function useSpeed(): Speed {
  return useAppSelector((state) => state.audioSettings.speed);
}

/** Renders its caller at every second of audio, so call it in a leaf component. */
export function usePositionSec(durationSec: number): number {
  const { offset } = usePlaybackController();
  return useSyncExternalStore(offset.subscribe, () => Math.round(offset.get() * durationSec));
}

/** Null unless a sleep timer in minutes is set. */
export function useSleepMinutesLeft(): number | null {
  const { sleepRemainingMs } = usePlaybackController();
  return useSyncExternalStore(sleepRemainingMs.subscribe, () => {
    const remainingMs = sleepRemainingMs.get();
    return remainingMs === null ? null : Math.ceil(remainingMs / millisecondsInMinute);
  });
}
