import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import SettingsRow from '@/components/settings/settingsRow';
import { useIsSessionExpired, useUnsentWriteCount } from '@/hooks/useSession';
import { useDataLayer } from '@/providers/data';

export default function UnsentChangesRow() {
  const { t } = useTranslation();
  const { synchronizer } = useDataLayer();
  const isSessionExpired = useIsSessionExpired();
  const count = useUnsentWriteCount();
  if (count === 0) return null;
  return (
    <SettingsRow
      icon={CloudOff}
      label={t('sync.unsent.count', { count })}
      description={t(isSessionExpired ? 'sync.unsent.signIn' : 'sync.unsent.description')}
      onPress={isSessionExpired ? () => router.navigate('/sign-in') : synchronizer.synchronizeNow}
    />
  );
}
