import type { AudioLoadRequest, AudioPlayer, AudioPlayerStatus } from '@/types/audioPlayer';

/** Records what it is told to play. It reports a status only when `emitStatus` is called. */
export class SilentAudioPlayer implements AudioPlayer {
  /** The last load request, updated by later commands. Null before a load and after `stop`. */
  current: AudioLoadRequest | null = null;
  private readonly listeners = new Set<(status: AudioPlayerStatus) => void>();

  load = (request: AudioLoadRequest) => void (this.current = request);
  play = () => this.updateCurrent({ shouldPlay: true });
  pause = () => this.updateCurrent({ shouldPlay: false });
  seekTo = (startSec: number) => this.updateCurrent({ startSec });
  setSpeed = (speed: number) => this.updateCurrent({ speed });
  stop = () => void (this.current = null);

  watchStatus = (listener: (status: AudioPlayerStatus) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitStatus(state: AudioPlayerStatus['state'], positionSec = 0): void {
    for (const listener of this.listeners) listener({ state, positionSec });
  }

  private updateCurrent(changes: Partial<AudioLoadRequest>): void {
    this.current &&= { ...this.current, ...changes };
  }
}
