import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '@/components/button';
import IconHeading from '@/components/iconHeading';
import ProgressBar from '@/components/progressBar';
import Sheet from '@/components/sheet';
import Text from '@/components/text';
import { useAudioDownload } from '@/hooks/player/useAudioDownload';
import { useFormatSize } from '@/hooks/useDownloads';
import { showToast } from '@/lib/toast';
import { useDataLayer } from '@/providers/data';
import { audioDownloadChanged } from '@/store/audioDownloadsSlice';
import { removeAudioDownload } from '@/store/downloads/audioDownloader';

/** Shows the progress of a case's audio download, and pauses, resumes or removes it. */
export default function AudioDownloadSheet({
  caseId,
  isOpen,
  onClose,
}: {
  caseId: string;
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const dataLayer = useDataLayer();
  const formatSize = useFormatSize();
  const { download, statusText } = useAudioDownload(caseId);
  const isComplete = download?.status === 'complete';
  const isDownloading = download?.status === 'downloading';
  const toggleLabel = t(isDownloading ? 'player.download.pause' : 'player.download.resume');
  const details = download?.totalBytes
    ? t('player.download.details', {
        voice: download.voiceName,
        size: formatSize(download.totalBytes),
      })
    : download?.voiceName;

  function toggleDownload() {
    const status = isDownloading ? 'paused' : 'downloading';
    dataLayer.store.dispatch(audioDownloadChanged({ caseId, status }));
  }

  function removeDownload() {
    onClose();
    removeAudioDownload(dataLayer, caseId).catch(() =>
      showToast(t('downloads.removeFailed'), 'danger')
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} label={t('player.download.title')}>
      <View className="items-center gap-2 pb-5">
        <IconHeading
          icon={isComplete ? CircleCheck : Download}
          title={t('player.download.title')}
          message={details}
        />
        <ProgressBar fraction={(download?.percent ?? 0) / 100} className="mt-3 self-stretch" />
        <Text variant="caption" color="text" className="text-center">
          {statusText}
        </Text>
      </View>
      <Button
        label={isComplete ? t('player.download.done') : toggleLabel}
        variant={isDownloading ? 'outline' : 'primary'}
        onPress={isComplete ? onClose : toggleDownload}
      />
      <Button
        label={t('player.download.remove')}
        variant="plain"
        className="mt-1"
        onPress={removeDownload}
      />
    </Sheet>
  );
}
