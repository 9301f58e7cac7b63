import type { ApiClient } from '@/api/client';
import type { ChapterAudio } from '@/types/api';

/** The response holds signed URLs, so it bypasses the persisted query cache. */
export function fetchChapterAudio(
  api: ApiClient,
  chapterId: string,
  signal?: AbortSignal
): Promise<ChapterAudio> {
  return api.get('/chapters/{chapter_id}/audio', { path: { chapter_id: chapterId }, signal });
}
