import type { Track } from '@/lib/playback';

/** Holds one directory per case. Its files count towards the case, and are cleared with it. */
export const CASES_DIRECTORY = 'cases';

export function getCaseDirectory(caseId: string): string {
  return `${CASES_DIRECTORY}/${caseId}`;
}

/** A media file's name is a hash of its content, so the file never needs revalidation. */
export function getMediaPath(relativeUrl: string): string {
  return `media/${relativeUrl.split('/').at(-1)}`;
}

export function getAudioDirectory(caseId: string): string {
  return `${getCaseDirectory(caseId)}/audio`;
}

/** AVPlayer infers the format from the extension. */
export function getAudioPath(caseId: string, { contentHash, mediaType }: Track): string {
  return `${getAudioDirectory(caseId)}/${contentHash}.${mediaType === 'audio/mp4' ? 'm4a' : 'mp3'}`;
}
