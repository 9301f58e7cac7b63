import type { AudioTrack, ChapterAudio } from '@/types/api';

export const URL_LIFETIME_MS = 6 * 3_600_000;

const VOICES = [
  { voiceId: 'male', name: 'Male voice', durationSec: 200 },
  { voiceId: 'female', name: 'Female voice', durationSec: 240 },
];

/** As on the server, each URL carries its expiry time. */
export function createChapterAudio(chapterId: string): ChapterAudio {
  const expiresAtMs = Date.now() + URL_LIFETIME_MS;
  const items = VOICES.map((voice): AudioTrack => {
    const contentHash = `${chapterId}-${voice.voiceId}`;
    const url = `/media/audio/${contentHash}.mp3?expires=${expiresAtMs}`;
    return { ...voice, contentHash, url, mediaType: 'audio/mpeg', sizeBytes: 1_000_000 };
  });
  const expiresAt = new Date(expiresAtMs).toISOString();
  return { chapterId, language: 'en', items, expiresAt, englishChapterId: null };
}
