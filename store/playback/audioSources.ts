import { millisecondsInHour } from 'date-fns/constants';
import { fetchChapterAudio } from '@/api/audio';
import { createCaseQuery } from '@/api/cases';
import { hasErrorCode } from '@/api/errors';
import { createProfileQuery } from '@/api/profile';
import { hasFullAccessAt } from '@/lib/access';
import { getAudioPath } from '@/lib/downloadPaths';
import { findTrack, type Track } from '@/lib/playback';
import { getServerTimeAfterSleep } from '@/store/clockSlice';
import type { DataContext } from '@/store/dataContext';
import type { UnavailableStatus } from '@/store/playbackSlice';
import type { CaseDetail, ChapterAudio, Profile } from '@/types/api';

/** A URL is renewed this long before it expires, so that a chapter that starts can finish. */
const RENEWAL_MARGIN_MS = millisecondsInHour;

export type AudioSource = {
  uri: string;
  track: Track;
  tracks: Track[];
  /** Null for a downloaded file. */
  expiresAt: string | null;
};

type Resolution = AudioSource | UnavailableStatus | 'failed';

/** Finds the file to play for a chapter. It uses no timer, so it works while the device is locked. */
export function createAudioSources(context: DataContext) {
  const { store, api, queryCache, fileStorage } = context;
  const responses = new Map<string, ChapterAudio>();
  const getTime = () => getServerTimeAfterSleep(store.getState());

  function isExpiring({ expiresAt }: Pick<AudioSource, 'expiresAt'>): boolean {
    return expiresAt !== null && Date.parse(expiresAt) - RENEWAL_MARGIN_MS <= getTime();
  }

  /** The query cache may know of a purchase or a refund that came after `caseDetail`. */
  function hasAccess({ id, language, access }: CaseDetail, profile?: Profile): boolean {
    const cachedCase = queryCache.queryClient.getQueryData(
      createCaseQuery(api, id, language).queryKey
    );
    return hasFullAccessAt(cachedCase?.access ?? access, getTime(), profile);
  }

  async function requestAudio(chapterId: string): Promise<ChapterAudio> {
    const audio = await fetchChapterAudio(api, chapterId);
    responses.set(chapterId, audio);
    return audio;
  }

  async function getAudio(chapterId: string): Promise<ChapterAudio> {
    const audio = responses.get(chapterId);
    return audio && !isExpiring(audio) ? audio : requestAudio(chapterId);
  }

  function createStreamSource(audio: ChapterAudio): Resolution {
    const track = findTrack(audio.items, store.getState().audioSettings.voiceId);
    if (!track) return audio.englishChapterId ? 'notInLanguage' : 'noAudio';
    const uri = `${context.apiUrl}${track.url}`;
    return { uri, track, tracks: audio.items, expiresAt: audio.expiresAt };
  }

  function findDownloadedSource(
    caseId: string,
    chapterId: string,
    voiceId: string | null
  ): AudioSource | null {
    const tracks = store.getState().audioDownloads[caseId]?.tracks[chapterId] ?? [];
    const track = findTrack(tracks, voiceId);
    const uri = track && fileStorage.getFileUri(getAudioPath(caseId, track));
    return track && uri ? { uri, track, tracks, expiresAt: null } : null;
  }

  async function resolveSource(caseDetail: CaseDetail, chapterIndex: number): Promise<Resolution> {
    const { id: caseId, chapters, audioLanguages, language } = caseDetail;
    const chapterId = chapters[chapterIndex]?.id;
    if (!chapterId) return 'noAudio';
    if (!audioLanguages.includes(language)) {
      return audioLanguages.includes('en') ? 'notInLanguage' : 'noAudio';
    }
    const { session, audioSettings, audioDownloads } = store.getState();
    const profile = await queryCache.readQueryData(
      createProfileQuery(api, session.userId).queryKey
    );
    if (!hasAccess(caseDetail, profile)) {
      // Only the server knows whether the subscription has renewed since.
      return requestAudio(chapterId).then(createStreamSource, () => 'locked');
    }
    const downloadedSource = findDownloadedSource(caseId, chapterId, audioSettings.voiceId);
    if (downloadedSource) return downloadedSource;
    try {
      return createStreamSource(await getAudio(chapterId));
    } catch (error) {
      if (hasErrorCode(error, 'full_access_required')) return 'locked';
      // Offline, the downloaded voice replaces the chosen one.
      const downloadedVoiceId = audioDownloads[caseId]?.voiceId ?? null;
      return findDownloadedSource(caseId, chapterId, downloadedVoiceId) ?? 'failed';
    }
  }

  return {
    hasAccess,
    isExpiring,
    resolveSource,
    /** A failure is ignored: `resolveSource` repeats the request and reports it. */
    prefetchSource(caseDetail: CaseDetail, chapterIndex: number): void {
      const chapterId = caseDetail.chapters[chapterIndex]?.id;
      if (chapterId) getAudio(chapterId).catch(() => undefined);
    },
    clearUrls: () => responses.clear(),
  };
}
