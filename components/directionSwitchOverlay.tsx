import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDirectionSwitch } from '@/hooks/useDirectionSwitch';
import { colors } from '@/lib/colors';

/** Hides the screens and blocks touches while the app prepares to reload in the other direction. */
export default function DirectionSwitchOverlay() {
  const { t } = useTranslation();
  const isReloadDue = useDirectionSwitch();
  if (!isReloadDue) return null;
  return (
    <View aria-modal className="absolute inset-0 items-center justify-center bg-background">
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.accent} />
    </View>
  );
}
