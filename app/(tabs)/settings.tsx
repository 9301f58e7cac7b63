import { useTranslation } from 'react-i18next';
import Screen from '@/components/screen';
import TabHeader from '@/components/tabs/tabHeader';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
    </Screen>
  );
}
