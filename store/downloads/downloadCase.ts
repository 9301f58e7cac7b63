import { hashKey, type DataTag, type QueryKey } from '@tanstack/react-query';
import { createCaseFileQuery, fetchCaseFile } from '@/api/caseFiles';
import { createCaseQuery, createChapterQuery, fetchCase, fetchChapter } from '@/api/cases';
import { getMediaPath } from '@/lib/downloadPaths';
import type { DataContext } from '@/store/dataContext';
import type { StoredContent } from '@/store/downloadsSlice';
import { selectIsSignedIn } from '@/store/sessionSlice';
import type { Illustration } from '@/types/api';

/** Downloads stop at this much free space, which leaves room for the write queue. */
export const RESERVED_DISK_BYTES = 50_000_000;

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}

function assertFreeSpace({ fileStorage }: DataContext): void {
  if (fileStorage.getAvailableBytes() < RESERVED_DISK_BYTES) {
    throw new StorageFullError(`Fewer than ${RESERVED_DISK_BYTES} bytes are available.`);
  }
}

/** Downloads a media file unless it is stored already. Returns its path. */
export async function downloadMedia(
  context: DataContext,
  relativeUrl: string,
  signal?: AbortSignal
): Promise<string> {
  const path = getMediaPath(relativeUrl);
  if (!context.fileStorage.getFileUri(path)) {
    assertFreeSpace(context);
    await context.fileStorage.downloadFile(`${context.apiUrl}${relativeUrl}`, path, { signal });
  }
  return path;
}

function getMediaUrls({ imageUrl, strokesUrl }: Illustration): string[] {
  return [imageUrl, strokesUrl];
}

/**
 * Stores all of a case that the reader may see, text first. Each item is added to `content` when it
 * is stored, so the caller can account for a download that fails halfway.
 */
export async function downloadCase(
  context: DataContext,
  caseId: string,
  content: StoredContent,
  signal: AbortSignal
): Promise<void> {
  const { api, queryCache, fileStorage } = context;
  const state = context.store.getState();
  const { language } = state.preferences;

  async function storeQuery<Data>(queryKey: DataTag<QueryKey, Data, Error>, data: Data) {
    if (signal.aborted) throw new Error(`The download of case "${caseId}" was aborted.`);
    await queryCache.writeQueryData(queryKey, data).catch((cause: unknown) => {
      throw new StorageFullError(`Query ${hashKey(queryKey)} could not be stored.`, { cause });
    });
    content.querySizes[hashKey(queryKey)] = new TextEncoder().encode(JSON.stringify(data)).length;
  }

  assertFreeSpace(context);
  const caseDetail = await fetchCase(api, caseId, language, signal);
  await storeQuery(createCaseQuery(api, caseId, language).queryKey, caseDetail);
  const mediaUrls = [caseDetail.cover.imageUrl, ...getMediaUrls(caseDetail.coverIllustration)];

  for (const { id } of caseDetail.chapters.filter(({ isLocked }) => !isLocked)) {
    const { queryKey } = createChapterQuery(api, id);
    const cachedChapter = await queryCache.readQueryData(queryKey);
    const chapter =
      cachedChapter?.revision === caseDetail.revision
        ? cachedChapter
        : await fetchChapter(api, id, signal);
    await storeQuery(queryKey, chapter);
    mediaUrls.push(...chapter.illustrations.flatMap(getMediaUrls));
  }

  if (selectIsSignedIn(state)) {
    const caseFile = await fetchCaseFile(api, caseId, language, signal);
    await storeQuery(createCaseFileQuery(api, caseId, language).queryKey, caseFile);
  }

  for (const url of mediaUrls) {
    const path = await downloadMedia(context, url, signal);
    content.fileSizes[path] = fileStorage.getFileSize(path);
  }
}
