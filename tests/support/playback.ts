import { WEEKLY_CASE } from '@/dev/standIns/api/caseData';
import type { SilentAudioPlayer } from '@/dev/standIns/silentAudioPlayer';
import { startAudioDownloader } from '@/store/downloads/audioDownloader';
import { createPlaybackController } from '@/store/playback/controller';
import { advanceTime } from '@/tests/support/device';
import { startDataLayer, type StartOptions } from '@/tests/support/startDataLayer';
import type { AudioPlayerStatus } from '@/types/audioPlayer';

export const AUDIO_ROUTE = 'GET /chapters/{chapter_id}/audio';

/** Starts the data layer, the playback controller and the audio downloader, without a screen. */
export async function startController(options?: StartOptions) {
  const app = await startDataLayer(options);
  const player = app.services.audioPlayer as SilentAudioPlayer;
  const controller = createPlaybackController(app.dataLayer, player);
  controller.start();
  startAudioDownloader(app.dataLayer);
  await advanceTime();

  async function emitStatus(state: AudioPlayerStatus['state'], positionSec = 0) {
    player.emitStatus(state, positionSec);
    await advanceTime();
  }
  async function openCase(caseDetail = WEEKLY_CASE, position = { chapterIndex: 0, offset: 0 }) {
    controller.openCase(caseDetail, position);
    await advanceTime();
  }
  const getPlayback = () => app.getState().playback;
  return { ...app, player, controller, emitStatus, openCase, getPlayback };
}
