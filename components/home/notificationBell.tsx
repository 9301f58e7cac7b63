import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmationSheet from '@/components/confirmationSheet';
import IconButton from '@/components/iconButton';
import { useNotificationToggle } from '@/hooks/notifications/useNotificationToggle';
import { showToast } from '@/lib/toast';

export default function NotificationBell() {
  const { t } = useTranslation();
  const { isOn, toggleNotifications, openSystemSettings } = useNotificationToggle();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function toggleAndReport(): Promise<void> {
    const result = await toggleNotifications();
    if (result === 'denied') {
      setIsSheetOpen(true);
    } else {
      showToast(t(result === 'on' ? 'notifications.turnedOn' : 'notifications.turnedOff'));
    }
  }

  return (
    <>
      <IconButton
        icon={isOn ? BellRing : Bell}
        color={isOn ? 'accent' : 'text'}
        label={t(isOn ? 'notifications.turnOff' : 'notifications.turnOn')}
        onPress={toggleAndReport}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon={BellOff}
        title={t('notifications.denied.title')}
        message={t('notifications.denied.message')}
        confirmLabel={t('notifications.denied.openSettings')}
        cancelLabel={t('common.notNow')}
        onConfirm={() => {
          setIsSheetOpen(false);
          openSystemSettings();
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
