import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { AudioDownload } from '@/store/audioDownloadsSlice';
import { useAppSelector } from '@/store/hooks';

/** Renders its caller at each percent of progress. `statusText` is set when `download` is. */
export function useAudioDownload(caseId: string): {
  download?: AudioDownload;
  statusText?: string;
} {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const download = useAppSelector((state) => state.audioDownloads[caseId]);
  if (!download) return {};
  const status = download.status === 'downloading' && isOffline ? 'waiting' : download.status;
  return {
    download,
    statusText: t(`player.download.status.${status}`, { percent: download.percent }),
  };
}
