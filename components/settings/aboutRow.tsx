import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import SettingsRow from '@/components/settings/settingsRow';

export default function AboutRow() {
  const { t } = useTranslation();
  return (
    <SettingsRow icon={Info} label={t('about.title')} onPress={() => router.navigate('/about')} />
  );
}
