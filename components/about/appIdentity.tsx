import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import Text from '@/components/text';

/** The app's name above its version. */
export default function AppIdentity({ isProminent = false }: { isProminent?: boolean }) {
  const { t } = useTranslation();
  return (
    <>
      <Text
        variant={isProminent ? 'title' : 'cardTitle'}
        color={isProminent ? 'text' : 'textMuted'}
        language="en"
        className="text-center">
        {t('common.appName')}
      </Text>
      <Text variant="caption">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </>
  );
}
