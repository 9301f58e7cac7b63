import { returnToReader } from '@/lib/navigation';
import { usePlaybackController } from '@/providers/playback';
import type { Playback } from '@/store/playbackSlice';

/** Returns a function that pauses the audio and opens the text at the same position. */
export function useReadHere({ caseDetail, chapterIndex }: Playback): () => void {
  const controller = usePlaybackController();
  return () => {
    controller.pause();
    controller.savePosition();
    returnToReader(caseDetail.id, chapterIndex);
  };
}
