import { useTranslation } from 'react-i18next';
import { useUpdatePreferences } from '@/hooks/usePreferences';
import { showToast } from '@/lib/toast';
import { useServices } from '@/providers/services';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectAreNotificationsOn } from '@/store/notifications';
import { permissionAnswered } from '@/store/notificationsSlice';

/** The only code that requests the notification permission. */
export function useNotificationToggle() {
  const { t } = useTranslation();
  const { pushService } = useServices();
  const store = useAppStore();
  const updatePreferences = useUpdatePreferences();
  const isOn = useAppSelector(selectAreNotificationsOn);
  const isDenied = useAppSelector((state) => state.notifications.permission === 'denied');

  async function toggleNotifications(): Promise<'on' | 'off' | 'denied'> {
    if (isOn) {
      updatePreferences({ alertsOn: false });
      return 'off';
    }
    const isGranted = await pushService.requestPermission(t('notifications.label'));
    store.dispatch(permissionAnswered(isGranted));
    if (!isGranted) return 'denied';
    updatePreferences({ alertsOn: true });
    return 'on';
  }

  /** The toggle goes on if the reader returns with the permission, and stays off otherwise. */
  function openSystemSettings(): void {
    updatePreferences({ alertsOn: true });
    pushService.openSystemSettings().catch(() => showToast(t('common.linkFailed'), 'danger'));
  }

  return { isOn, isDenied, toggleNotifications, openSystemSettings };
}
