import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SleepTimer, Track } from '@/lib/playback';
import type { CaseDetail } from '@/types/api';
import type { AudioPlayerStatus } from '@/types/audioPlayer';

const UNAVAILABLE_STATUSES = ['locked', 'notInLanguage', 'noAudio'] as const;

export type UnavailableStatus = (typeof UNAVAILABLE_STATUSES)[number];
export type PlaybackStatus = AudioPlayerStatus['state'] | UnavailableStatus;

export type Playback = {
  /** In the language of the audio. */
  caseDetail: CaseDetail;
  chapterIndex: number;
  status: PlaybackStatus;
  /** The chapter's voices. */
  tracks: Track[];
  track: Track | null;
  sleepTimer: SleepTimer;
};

/** The chapter in the player, or null. Its position is the controller's `offset`. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: null as Playback | null,
  reducers: {
    playbackOpened: (_, { payload }: PayloadAction<Playback>) => payload,
    playbackChanged: (state, { payload }: PayloadAction<Partial<Playback>>) => {
      if (state) Object.assign(state, payload);
    },
    playbackClosed: () => null,
  },
});

export const { playbackOpened, playbackChanged, playbackClosed } = playbackSlice.actions;

export function isUnavailable(status: PlaybackStatus): status is UnavailableStatus {
  return UNAVAILABLE_STATUSES.some((unavailableStatus) => unavailableStatus === status);
}

export function isRunning(status: PlaybackStatus | undefined): boolean {
  return status === 'playing' || status === 'buffering';
}

export function getChapterTitle({ caseDetail, chapterIndex }: Playback): string {
  return caseDetail.chapters[chapterIndex]?.title ?? caseDetail.title;
}

/** A chapter that locks during playback stays, so that the listener learns why the audio stopped. */
export function selectHasMiniPlayer({ playback }: { playback: Playback | null }): boolean {
  return playback !== null && playback.status !== 'noAudio' && playback.status !== 'notInLanguage';
}
