import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import Icon from '@/components/icon';
import SettingsRow from '@/components/settings/settingsRow';
import Text from '@/components/text';
import { useNotificationToggle } from '@/hooks/notifications/useNotificationToggle';

export default function NotificationsRow() {
  const { t } = useTranslation();
  const { isOn, isDenied, toggleNotifications, openSystemSettings } = useNotificationToggle();

  async function toggleAndAnnounce(): Promise<void> {
    if ((await toggleNotifications()) === 'denied') {
      AccessibilityInfo.announceForAccessibility(t('notifications.denied.message'));
    }
  }

  return (
    <>
      <SettingsRow
        icon={isDenied ? BellOff : Bell}
        label={t('notifications.label')}
        description={t(isDenied ? 'notifications.denied.title' : 'notifications.description')}
        isOn={isOn}
        onPress={toggleAndAnnounce}
      />
      {isDenied && (
        <Pressable
          role="link"
          aria-label={t('notifications.denied.openSettings')}
          onPress={openSystemSettings}
          className="mx-gutter mb-2 flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70">
          <View className="flex-1 items-start gap-1">
            <Text variant="caption">{t('notifications.denied.message')}</Text>
            <Text variant="bodyStrong" color="accent">
              {t('notifications.denied.openSettings')}
            </Text>
          </View>
          <Icon icon={ExternalLink} size={20} color="accent" isDirectional />
        </Pressable>
      )}
    </>
  );
}
