export type AudioPlayerStatus = {
  state: 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
};

export type AudioLoadRequest = {
  uri: string;
  startSec: number;
  speed: number;
  shouldPlay: boolean;
  /** What the lock screen shows. */
  metadata: { title: string; artist: string; artworkUrl: string };
};

/** Plays one file at a time, also while the device is locked. */
export type AudioPlayer = {
  /** Replaces the current file. No status of the previous file is reported afterwards. */
  load: (request: AudioLoadRequest) => void;
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  /** Keeps the pitch. */
  setSpeed: (speed: number) => void;
  /** Pauses and removes the lock-screen controls. */
  stop: () => void;
  /**
   * `listener` is called about twice a second during playback, and at each change, including
   * those that the lock screen, a call or the headphones cause. Returns the unsubscribe function.
   */
  watchStatus: (listener: (status: AudioPlayerStatus) => void) => () => void;
};
