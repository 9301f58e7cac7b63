import {
  createAudioPlayer as createNativePlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioStatus,
} from 'expo-audio';
import { audioRoute } from '@/modules/audio-route';
import type { AudioLoadRequest, AudioPlayer, AudioPlayerStatus } from '@/types/audioPlayer';

const STATUS_INTERVAL_MS = 500;
const LOCK_SCREEN_OPTIONS = { showSeekBackward: true, showSeekForward: true };

function getState(status: AudioStatus, shouldPlay: boolean): AudioPlayerStatus['state'] {
  if (status.didJustFinish) return 'ended';
  if (status.isBuffering && (shouldPlay || status.playing)) return 'buffering';
  return status.playing ? 'playing' : 'paused';
}

/** One native player serves every chapter, because expo-audio's playlists have no lock screen. */
export function createAudioPlayer(): AudioPlayer {
  const listeners = new Set<(status: AudioPlayerStatus) => void>();
  let nativePlayer: NativePlayer | undefined;
  /** The file that is loading. AVPlayer can seek to `startSec` only after it has loaded. */
  let pendingLoad: { startSec: number; isSeeking: boolean } | null = null;
  let shouldPlay = false;
  let speed = 1;
  let isOnLockScreen = false;

  function emitStatus(status: AudioPlayerStatus): void {
    for (const listener of listeners) listener(status);
  }

  function emitFailure(): void {
    emitStatus({ state: 'failed', positionSec: nativePlayer?.currentTime ?? 0 });
  }

  function applyPlayState(player: NativePlayer): void {
    player.setPlaybackRate(speed, 'high');
    if (shouldPlay) player.play();
  }

  async function finishLoad(player: NativePlayer): Promise<void> {
    const load = pendingLoad;
    // The property is read instead of the event, which may still describe the previous file.
    if (!load || load.isSeeking || !player.isLoaded) return;
    load.isSeeking = true;
    // With `doNotMix`, the system pauses playback for a call, and grants lock-screen controls.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    await player.seekTo(load.startSec, 0, 0);
    if (load !== pendingLoad) return;
    pendingLoad = null;
    applyPlayState(player);
  }

  function handleStatus(player: NativePlayer, status: AudioStatus): void {
    if (status.error) {
      emitFailure();
    } else if (pendingLoad) {
      finishLoad(player).catch(emitFailure);
    } else {
      const state = getState(status, shouldPlay);
      shouldPlay = state === 'playing' || state === 'buffering';
      emitStatus({ state, positionSec: status.currentTime });
    }
  }

  function pause(): void {
    shouldPlay = false;
    nativePlayer?.pause();
  }

  function openNativePlayer(): NativePlayer {
    const player = createNativePlayer(null, {
      updateInterval: STATUS_INTERVAL_MS,
      // iOS may refuse to activate the session again between chapters while the device is locked.
      keepAudioSessionActive: true,
    });
    player.addListener('playbackStatusUpdate', (status) => handleStatus(player, status));
    audioRoute?.addListener('onBecomingNoisy', pause);
    return player;
  }

  function showOnLockScreen(player: NativePlayer, metadata: AudioLoadRequest['metadata']): void {
    if (isOnLockScreen) {
      player.updateLockScreenMetadata(metadata);
    } else {
      // On Android this starts the foreground service, without which playback stops in minutes.
      player.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
      isOnLockScreen = true;
    }
  }

  return {
    load(request) {
      nativePlayer ??= openNativePlayer();
      // A player that is playing would start the new file at 0 s.
      nativePlayer.pause();
      ({ shouldPlay, speed } = request);
      pendingLoad = { startSec: request.startSec, isSeeking: false };
      nativePlayer.replace({ uri: request.uri });
      showOnLockScreen(nativePlayer, request.metadata);
    },
    play() {
      shouldPlay = true;
      if (!nativePlayer || pendingLoad) return;
      try {
        applyPlayState(nativePlayer);
      } catch {
        // iOS refuses to activate the audio session during a call.
        shouldPlay = false;
        emitStatus({ state: 'paused', positionSec: nativePlayer.currentTime });
      }
    },
    pause,
    seekTo(positionSec) {
      if (pendingLoad && !pendingLoad.isSeeking) {
        pendingLoad.startSec = positionSec;
      } else {
        nativePlayer?.seekTo(positionSec, 0, 0).catch(emitFailure);
      }
    },
    setSpeed(nextSpeed) {
      speed = nextSpeed;
      nativePlayer?.setPlaybackRate(speed, 'high');
    },
    stop() {
      pause();
      pendingLoad = null;
      nativePlayer?.setActiveForLockScreen(false);
      isOnLockScreen = false;
    },
    watchStatus(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
