import { registerDevice, unregisterDevice } from '@/api/devices';
import { i18n } from '@/lib/i18n';
import { createReleaseNotifications } from '@/lib/releaseNotifications';
import { getServerTimeAfterSleep } from '@/store/clockSlice';
import type { DataContext } from '@/store/dataContext';
import { registeredTokenChanged } from '@/store/notificationsSlice';
import type { RootState } from '@/store/store';
import type { Schedule } from '@/types/api';
import type { PushService } from '@/types/pushService';

/** A device without permission leaves `alertsOn` alone: the account's other devices use it too. */
export function selectAreNotificationsOn(state: RootState): boolean {
  return state.preferences.alertsOn && state.notifications.permission === 'granted';
}

/** While `schedule` is unknown, the pending notifications stay. */
export async function updateNotifications(
  pushService: PushService,
  state: RootState,
  schedule: Schedule | undefined
): Promise<void> {
  if (!selectAreNotificationsOn(state)) return pushService.cancelNotifications();
  if (!schedule) return;
  const { language } = state.preferences;
  const notifications = createReleaseNotifications(schedule, language, {
    serverTime: getServerTimeAfterSleep(state),
    deviceOffsetMs: state.clock.deviceOffsetMs,
  });
  await pushService.scheduleNotifications(
    notifications,
    i18n.t('notifications.label', { lng: language })
  );
}

/** Makes the server hold this device's current token while notifications are on, and no other. */
export async function updateDeviceRegistration(
  { store, api }: DataContext,
  pushService: PushService
): Promise<void> {
  const deviceToken = selectAreNotificationsOn(store.getState())
    ? await pushService.getToken()
    : null;
  const { registeredToken } = store.getState().notifications;
  if (registeredToken !== null && registeredToken !== deviceToken?.token) {
    await unregisterDevice(api, registeredToken);
  }
  // Stored before the request, which can succeed although its response is lost.
  store.dispatch(registeredTokenChanged(deviceToken?.token ?? null));
  if (deviceToken) {
    await registerDevice(api, { ...deviceToken, language: store.getState().preferences.language });
  }
}
