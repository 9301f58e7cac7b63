import Headphones from 'lucide-react-native/icons/headphones';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import CoverImage from '@/components/case/coverImage';
import AudioDownloadSheet from '@/components/downloads/audioDownloadSheet';
import IconButton from '@/components/iconButton';
import Text from '@/components/text';
import { useAudioDownload } from '@/hooks/player/useAudioDownload';
import { useFormatSize, type DownloadedCase } from '@/hooks/useDownloads';
import { openCase } from '@/lib/navigation';
import { useAppSelector } from '@/store/hooks';
import { selectSavedCaseIds } from '@/store/shelf';

export default function DownloadRow({
  download: { caseId, summary, byteCount, isComplete, hasAudio },
  onRemove,
}: {
  download: DownloadedCase;
  onRemove: (title: string) => void;
}) {
  const { t } = useTranslation();
  const size = useFormatSize()(byteCount);
  const isSaved = useAppSelector((state) => selectSavedCaseIds(state).includes(caseId));
  const { statusText: audioStatus } = useAudioDownload(caseId);
  const [isAudioSheetOpen, setIsAudioSheetOpen] = useState(false);
  const title = summary?.title ?? t('downloads.untitledCase');
  const completeStatus = isSaved ? t('downloads.status.saved', { size }) : size;
  const status = isComplete ? completeStatus : t('downloads.status.incomplete', { size });

  return (
    <View className="flex-row items-center pe-2">
      <Pressable
        role="button"
        aria-label={[title, status, audioStatus].filter(Boolean).join(', ')}
        onPress={() => openCase(caseId)}
        className="flex-1 flex-row items-center gap-4 py-2.5 pe-2 ps-gutter active:opacity-60">
        <View className="h-[66px] w-12 overflow-hidden rounded-md bg-surface">
          {summary && <CoverImage url={summary.cover.thumbnailUrl} />}
        </View>
        <View className="flex-1 items-start gap-0.5">
          <Text variant="cardTitle" language={summary?.language}>
            {title}
          </Text>
          <Text variant="caption" color={isComplete ? 'textMuted' : 'note'}>
            {status}
          </Text>
          {hasAudio && (
            <Text variant="caption" color="accent">
              {audioStatus}
            </Text>
          )}
        </View>
      </Pressable>
      {hasAudio && (
        <IconButton
          icon={Headphones}
          color="textMuted"
          label={t('player.download.manage', { title })}
          onPress={() => setIsAudioSheetOpen(true)}
        />
      )}
      <AudioDownloadSheet
        caseId={caseId}
        isOpen={isAudioSheetOpen}
        onClose={() => setIsAudioSheetOpen(false)}
      />
      <IconButton
        icon={Trash}
        color="textMuted"
        label={t('downloads.remove', { title })}
        onPress={() => onRemove(title)}
      />
    </View>
  );
}
