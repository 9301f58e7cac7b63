import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import SettingsRow from '@/components/settings/settingsRow';
import { useDownloads, useFormatSize } from '@/hooks/useDownloads';

export default function DownloadsRow() {
  const { t } = useTranslation();
  const formatSize = useFormatSize();
  const { cases, totalBytes } = useDownloads();
  return (
    <SettingsRow
      icon={Download}
      label={t('downloads.title')}
      description={
        cases.length > 0
          ? t('downloads.summary', { count: cases.length, size: formatSize(totalBytes) })
          : t('downloads.empty.title')
      }
      onPress={() => router.navigate('/downloads')}
    />
  );
}
