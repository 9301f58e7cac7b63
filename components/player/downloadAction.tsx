import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AudioDownloadSheet from '@/components/downloads/audioDownloadSheet';
import PlayerAction from '@/components/player/playerAction';
import { useAudioDownload } from '@/hooks/player/useAudioDownload';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { requestAudioDownload } from '@/store/downloads/audioDownloader';
import type { Playback } from '@/store/playbackSlice';

/** Starts the download of the case in the current voice, and opens its sheet. */
export default function DownloadAction({ playback }: { playback: Playback }) {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const { caseDetail, track } = playback;
  const { download: caseDownload } = useAudioDownload(caseDetail.id);
  const isInLanguage = caseDetail.chapters.some(({ id }) => caseDownload?.chapterIds.includes(id));
  const download = isInLanguage ? caseDownload : undefined;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isComplete = download?.status === 'complete';

  function openDownload() {
    if (!download && track) {
      requestAudioDownload(dataLayer, caseDetail, track).catch(() =>
        showToast(t('downloads.removeFailed'), 'danger')
      );
    }
    setIsSheetOpen(true);
  }

  return (
    <>
      <PlayerAction
        icon={isComplete ? CircleCheck : Download}
        label={t('player.download.action')}
        value={
          isComplete
            ? t('player.download.stored')
            : download && t('common.percent', { value: download.percent })
        }
        isDisabled={!download && !track}
        onPress={openDownload}
      />
      <AudioDownloadSheet
        caseId={caseDetail.id}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
