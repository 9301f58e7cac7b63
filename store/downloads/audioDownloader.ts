import { fetchChapterAudio } from '@/api/audio';
import { getAudioDirectory, getAudioPath } from '@/lib/downloadPaths';
import { findTrack, type Track } from '@/lib/playback';
import {
  audioDownloadChanged,
  audioDownloadRemoved,
  audioDownloadRequested,
  type AudioDownload,
} from '@/store/audioDownloadsSlice';
import type { DataContext } from '@/store/dataContext';
import { RESERVED_DISK_BYTES } from '@/store/downloads/downloadCase';
import { requestDownload, selectCanDownload } from '@/store/downloads/downloader';
import type { RootState } from '@/store/store';
import type { AudioTrack, CaseDetail } from '@/types/api';

/** Replaces the case's earlier audio download, if any. Rejects if that cannot be deleted. */
export async function requestAudioDownload(
  context: DataContext,
  { id: caseId, chapters }: CaseDetail,
  { voiceId, name: voiceName }: Track
): Promise<void> {
  if (context.store.getState().audioDownloads[caseId]) await removeAudioDownload(context, caseId);
  const chapterIds = chapters.map(({ id }) => id);
  // The Downloads screen lists the audio under its case.
  requestDownload(context, caseId);
  context.store.dispatch(audioDownloadRequested({ caseId, chapterIds, voiceId, voiceName }));
}

export async function removeAudioDownload(context: DataContext, caseId: string): Promise<void> {
  // The files go first, so that the size on the Downloads screen is measured without them.
  context.store.dispatch(audioDownloadChanged({ caseId, status: 'paused' }));
  await context.fileStorage.deleteDirectory(getAudioDirectory(caseId));
  context.store.dispatch(audioDownloadRemoved(caseId));
}

function sumTrackSizes(tracks: Track[]): number {
  return tracks.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

function omitUrl({ url, ...track }: AudioTrack): Track {
  return track;
}

/** Skips the files that are stored, so a second call resumes the first. */
async function downloadAudio(
  { api, apiUrl, fileStorage, store }: DataContext,
  caseId: string,
  { chapterIds, voiceId }: AudioDownload,
  signal: AbortSignal
): Promise<void> {
  function updateDownload(changes: Partial<AudioDownload>): void {
    if (!signal.aborted) store.dispatch(audioDownloadChanged({ caseId, ...changes }));
  }

  const responses = await Promise.all(chapterIds.map((id) => fetchChapterAudio(api, id, signal)));
  const tracks = responses.flatMap(({ items }) => findTrack(items, voiceId) ?? []);
  const missingTracks = tracks.filter(
    (track) => !fileStorage.getFileUri(getAudioPath(caseId, track))
  );
  const totalBytes = sumTrackSizes(tracks);
  const missingBytes = sumTrackSizes(missingTracks);
  updateDownload({
    totalBytes,
    tracks: Object.fromEntries(
      responses.map(({ chapterId, items }) => [chapterId, items.map(omitUrl)])
    ),
  });
  if (fileStorage.getAvailableBytes() - missingBytes < RESERVED_DISK_BYTES) {
    return updateDownload({ status: 'storageFull' });
  }

  let storedBytes = totalBytes - missingBytes;
  const reportProgress = ({ bytesWritten }: { bytesWritten: number }) =>
    updateDownload({ percent: Math.floor((100 * (storedBytes + bytesWritten)) / totalBytes) });
  for (const track of missingTracks) {
    await fileStorage.downloadFile(`${apiUrl}${track.url}`, getAudioPath(caseId, track), {
      signal,
      onProgress: reportProgress,
    });
    storedBytes += track.sizeBytes;
  }
  updateDownload({ status: 'complete', percent: 100 });
}

function selectShouldRun(state: RootState, caseId: string): boolean {
  return state.audioDownloads[caseId]?.status === 'downloading' && selectCanDownload(state);
}

/**
 * Runs one download at a time. One that loses the network or the app's process stays
 * `downloading`, and continues when it can. Returns the function that stops the downloader.
 */
export function startAudioDownloader(context: DataContext): () => void {
  const { store, fileStorage } = context;
  let task: { caseId: string; controller: AbortController } | null = null;
  let isStopped = false;

  async function runTask(caseId: string, download: AudioDownload): Promise<void> {
    const controller = new AbortController();
    task = { caseId, controller };
    await downloadAudio(context, caseId, download, controller.signal).catch(() => {
      if (controller.signal.aborted) return;
      store.dispatch(audioDownloadChanged({ caseId, status: 'failed' }));
    });
    if (!store.getState().audioDownloads[caseId]) {
      // An aborted task writes its resume data after the removal. Clearing the case retries this.
      await fileStorage.deleteDirectory(getAudioDirectory(caseId)).catch(() => undefined);
    }
    task = null;
    updateTask();
  }

  function updateTask(): void {
    if (isStopped) return;
    const state = store.getState();
    if (task) {
      if (!selectShouldRun(state, task.caseId)) task.controller.abort();
      return;
    }
    const entry = Object.entries(state.audioDownloads).find(([id]) => selectShouldRun(state, id));
    if (entry) void runTask(...entry);
  }

  const unsubscribe = store.subscribe(updateTask);
  updateTask();
  return () => {
    isStopped = true;
    unsubscribe();
    task?.controller.abort();
  };
}
