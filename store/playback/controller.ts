import { AppState } from 'react-native';
import { createCaseQuery, subscribeToCaseList } from '@/api/cases';
import type { SleepTimer, Speed } from '@/lib/playback';
import type { ChapterPosition } from '@/lib/readingPosition';
import { audioSettingsChanged } from '@/store/audioSettingsSlice';
import type { DataContext } from '@/store/dataContext';
import { createAudioSources, type AudioSource } from '@/store/playback/audioSources';
import { createPlaybackPosition } from '@/store/playback/playbackPosition';
import { createSleepCountdown } from '@/store/playback/sleepCountdown';
import { saveSuspendedPlayback, takeSuspendedPlayback } from '@/store/playback/suspendedPlayback';
import {
  getChapterTitle,
  isRunning,
  playbackChanged,
  playbackClosed,
  playbackOpened,
  type Playback,
} from '@/store/playbackSlice';
import { selectSignedInUserId } from '@/store/sessionSlice';
import { subscribeToValue } from '@/store/store';
import type { CaseDetail, CaseSummary } from '@/types/api';
import type { AudioPlayer, AudioPlayerStatus } from '@/types/audioPlayer';

const BACKGROUND_SAVE_INTERVAL_SEC = 15;
/** After this much playback, a failure counts as a new one and gets its own automatic retry. */
const RECOVERY_DURATION_SEC = 5;

export type PlaybackController = ReturnType<typeof createPlaybackController>;

/** Runs on the player's events alone: it needs no mounted screen and no JavaScript timer. */
export function createPlaybackController(context: DataContext, player: AudioPlayer) {
  const { store, api, queryCache } = context;
  const sources = createAudioSources(context);
  const sleepCountdown = createSleepCountdown();
  const { offset, savePosition, saveMovedPosition, resetOffset, getUnsavedDistance } =
    createPlaybackPosition(context);
  /** Null while the player holds no file of the current chapter. */
  let source: AudioSource | null = null;
  /** Increases with each load, so that the result of a superseded one is discarded. */
  let loadId = 0;
  /** The position of the last automatic retry. Null once playback has recovered. */
  let retryPositionSec: number | null = null;
  let shouldPlayOnAccess = false;

  const getPlayback = () => store.getState().playback;
  const updatePlayback = (changes: Partial<Playback>) => store.dispatch(playbackChanged(changes));

  /** Loads the current chapter at the current offset. */
  async function loadChapter(shouldPlay: boolean): Promise<void> {
    const playback = getPlayback();
    if (!playback) return;
    const { caseDetail, chapterIndex } = playback;
    const currentLoadId = ++loadId;
    source = null;
    player.pause();
    sleepCountdown.recordTick(false);
    updatePlayback({ status: shouldPlay ? 'buffering' : 'paused' });

    const resolution = await sources
      .resolveSource(caseDetail, chapterIndex)
      .catch(() => 'failed' as const);
    if (currentLoadId !== loadId) return;
    if (typeof resolution === 'string') {
      player.stop();
      updatePlayback({ status: resolution });
      return;
    }
    source = resolution;
    updatePlayback({ track: source.track, tracks: source.tracks });
    player.load({
      uri: source.uri,
      startSec: offset.get() * source.track.durationSec,
      speed: store.getState().audioSettings.speed,
      // The listener may have pressed play or pause during the request.
      shouldPlay: isRunning(getPlayback()?.status),
      metadata: {
        title: getChapterTitle(playback),
        artist: caseDetail.title,
        artworkUrl: `${context.apiUrl}${caseDetail.cover.thumbnailUrl}`,
      },
    });
    sources.prefetchSource(caseDetail, chapterIndex + 1);
  }

  function openCase(caseDetail: CaseDetail, position: ChapterPosition, shouldPlay = true): void {
    const { chapterIndex } = position;
    const sleepTimer = getPlayback()?.sleepTimer ?? null;
    saveMovedPosition();
    retryPositionSec = null;
    resetOffset(position.offset);
    const status = 'paused';
    store.dispatch(
      playbackOpened({ caseDetail, chapterIndex, sleepTimer, status, track: null, tracks: [] })
    );
    void loadChapter(shouldPlay);
  }

  function openChapter(chapterIndex: number, shouldPlay = true): void {
    const playback = getPlayback();
    if (!playback) return;
    openCase(playback.caseDetail, { chapterIndex, offset: 0 }, shouldPlay);
    savePosition();
  }

  function play(): void {
    const playback = getPlayback();
    if (!playback) return;
    if (playback.status === 'ended') return openChapter(playback.chapterIndex);
    if (source && !sources.isExpiring(source) && sources.hasAccess(playback.caseDetail)) {
      updatePlayback({ status: 'buffering' });
      player.play();
    } else {
      void loadChapter(true);
    }
  }

  function pause(): void {
    if (isRunning(getPlayback()?.status)) updatePlayback({ status: 'paused' });
    player.pause();
    sleepCountdown.recordTick(false);
    saveMovedPosition();
  }

  function seekTo(positionSec: number): void {
    const { track, status } = getPlayback() ?? {};
    if (!track) return;
    const clampedSec = Math.min(Math.max(positionSec, 0), track.durationSec);
    offset.set(clampedSec / track.durationSec);
    if (status === 'ended') updatePlayback({ status: 'paused' });
    if (source) player.seekTo(clampedSec);
    saveMovedPosition();
  }

  function setSleepTimer(sleepTimer: SleepTimer): void {
    sleepCountdown.setMinutes(typeof sleepTimer === 'number' ? sleepTimer : null);
    updatePlayback({ sleepTimer });
  }

  function discardPlayback(): void {
    loadId++;
    source = null;
    player.stop();
    sources.clearUrls();
    sleepCountdown.setMinutes(null);
    store.dispatch(playbackClosed());
  }

  function handleEnd({ caseDetail, chapterIndex, sleepTimer }: Playback): void {
    offset.set(1);
    if (sleepTimer === 'chapterEnd') setSleepTimer(null);
    if (chapterIndex + 1 < caseDetail.chapters.length) {
      openChapter(chapterIndex + 1, sleepTimer !== 'chapterEnd');
    } else {
      setSleepTimer(null);
      updatePlayback({ status: 'ended' });
      saveMovedPosition();
    }
  }

  /** The player does not say why it failed, so the first failure is treated as an expired URL. */
  function handleFailure({ status }: Playback, durationSec: number): void {
    sources.clearUrls();
    saveMovedPosition();
    if (retryPositionSec === null) {
      retryPositionSec = offset.get() * durationSec;
      void loadChapter(isRunning(status));
    } else {
      source = null;
      player.stop();
      updatePlayback({ status: 'failed' });
    }
  }

  function handleStatus({ state, positionSec }: AudioPlayerStatus): void {
    const playback = getPlayback();
    if (!playback || !source) return;
    const { durationSec } = source.track;
    if (state === 'failed') return handleFailure(playback, durationSec);
    if (state === 'ended') return handleEnd(playback);
    if (playback.status === 'ended' && state === 'paused') return;
    // The lock screen can resume a stream whose URL has expired, on which AVPlayer would stall.
    const isResumed = playback.status === 'paused' && isRunning(state);
    if (isResumed && sources.isExpiring(source)) return void loadChapter(true);

    offset.set(Math.min(positionSec / durationSec, 1));
    if (state !== playback.status) updatePlayback({ status: state });
    if (retryPositionSec !== null && positionSec > retryPositionSec + RECOVERY_DURATION_SEC) {
      retryPositionSec = null;
    }
    // A save renders the screens that show progress, so ticks in the foreground save nothing.
    const isSaveDue =
      AppState.currentState !== 'active' &&
      getUnsavedDistance() * durationSec >= BACKGROUND_SAVE_INTERVAL_SEC;
    if (isSaveDue || (state === 'paused' && playback.status === 'playing')) saveMovedPosition();
    if (sleepCountdown.recordTick(state === 'playing')) {
      setSleepTimer(null);
      pause();
    }
  }

  /** An unlock or a purchase reloads the case list, on whichever screen or device it was made. */
  function handleCaseList(cases: CaseSummary[]): void {
    const playback = getPlayback();
    if (playback?.status !== 'locked') return;
    const caseSummary = cases.find(({ id }) => id === playback.caseDetail.id);
    if (caseSummary?.access.hasFullAccess) void loadChapter(shouldPlayOnAccess);
  }

  async function restoreSuspendedPlayback(): Promise<void> {
    const suspended = await takeSuspendedPlayback(context);
    if (suspended && !getPlayback()) openCase(suspended.caseDetail, suspended.position, false);
  }

  return {
    offset,
    sleepRemainingMs: sleepCountdown.remainingMs,
    openCase,
    openChapter,
    play,
    pause,
    seekTo,
    savePosition,
    setSleepTimer,
    skipBy(deltaSec: number): void {
      seekTo(offset.get() * (getPlayback()?.track?.durationSec ?? 0) + deltaSec);
    },
    /** Sets whether a locked chapter plays when its case opens. By default it loads paused. */
    setPlayOnAccess(shouldPlay: boolean): void {
      shouldPlayOnAccess = shouldPlay;
    },

    setSpeed(speed: Speed): void {
      store.dispatch(audioSettingsChanged({ speed }));
      player.setSpeed(speed);
    },
    setVoice(voiceId: string): void {
      store.dispatch(audioSettingsChanged({ voiceId }));
      const { track, status } = getPlayback() ?? {};
      if (track?.voiceId !== voiceId) void loadChapter(isRunning(status));
    },
    /** Rejects if the English case is not cached and cannot be fetched. */
    async switchToEnglish(): Promise<void> {
      const playback = getPlayback();
      if (!playback) return;
      const caseQuery = createCaseQuery(api, playback.caseDetail.id, 'en');
      const caseDetail = await queryCache.queryClient.ensureQueryData(caseQuery);
      if (getPlayback() !== playback) return;
      openCase(caseDetail, { chapterIndex: playback.chapterIndex, offset: offset.get() });
    },
    close(): void {
      saveMovedPosition();
      discardPlayback();
    },
    /** Await this before reloading the app. The next start restores the chapter, paused. */
    async suspendForReload(): Promise<void> {
      pause();
      await saveSuspendedPlayback(context, offset.get());
    },
    /** Connects the controller to the player and the session. Returns the function that stops it. */
    start(): () => void {
      const unsubscribePlayer = player.watchStatus(handleStatus);
      const unsubscribeSession = subscribeToValue(store, selectSignedInUserId, discardPlayback);
      const unsubscribeCaseList = subscribeToCaseList(queryCache.queryClient, handleCaseList);
      // If the case cannot be loaded, the position is still in the reading progress.
      restoreSuspendedPlayback().catch(() => undefined);
      return () => {
        unsubscribePlayer();
        unsubscribeSession();
        unsubscribeCaseList();
        discardPlayback();
      };
    },
  };
}
