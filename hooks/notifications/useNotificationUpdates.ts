import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePreferences } from '@/hooks/usePreferences';
import { useSchedule } from '@/hooks/useSchedule';
import { useDataLayer } from '@/providers/data';
import { useServices } from '@/providers/services';
import { useAppSelector, useAppStore } from '@/store/hooks';
import {
  selectAreNotificationsOn,
  updateDeviceRegistration,
  updateNotifications,
} from '@/store/notifications';
import { permissionChecked } from '@/store/notificationsSlice';
import { selectSignedInUserId } from '@/store/sessionSlice';

/** The reader can change the permission in the system's settings while the app is away. */
function usePermissionChecks(): void {
  const { pushService } = useServices();
  const store = useAppStore();
  useEffect(() => {
    async function checkPermission(): Promise<void> {
      store.dispatch(permissionChecked(await pushService.hasPermission()));
    }
    void checkPermission();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void checkPermission();
    });
    return () => subscription.remove();
  }, [pushService, store]);
}

function useScheduledNotifications(): void {
  const { pushService } = useServices();
  const store = useAppStore();
  const isOn = useAppSelector(selectAreNotificationsOn);
  const { language } = usePreferences();
  const { data: schedule } = useSchedule();
  useEffect(() => {
    void updateNotifications(pushService, store.getState(), schedule);
  }, [pushService, store, schedule, isOn, language]);
}

/** A failed request is repeated at the next reconnect or launch. */
function useDeviceRegistration(): void {
  const { pushService } = useServices();
  const dataLayer = useDataLayer();
  const isOn = useAppSelector(selectAreNotificationsOn);
  const userId = useAppSelector(selectSignedInUserId);
  const { language } = usePreferences();
  const isOffline = useIsOffline();
  const { mutate: updateRegistration } = useMutation({
    mutationFn: () => updateDeviceRegistration(dataLayer, pushService),
    // Mutations of one scope run in order, so a `PUT` never overtakes a later `DELETE`.
    scope: { id: 'deviceRegistration' },
  });
  useEffect(() => {
    if (!isOffline) updateRegistration();
  }, [updateRegistration, isOffline, isOn, userId, language]);
}

/** Keeps the pending notifications and the server's device token current, and handles taps. */
export function useNotificationUpdates(): void {
  const { pushService } = useServices();
  usePermissionChecks();
  useScheduledNotifications();
  useDeviceRegistration();
  useEffect(() => pushService.onReceive(() => router.push('/latest')), [pushService]);
}
