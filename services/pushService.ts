import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { DeviceToken, PushService, ScheduledNotification } from '@/types/pushService';

const CHANNEL_ID = 'releases';

/** Creates the channel, or renames it. iOS has no channels. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function hasPermission(): Promise<boolean> {
  const { granted } = await Notifications.getPermissionsAsync();
  return granted && !(await isChannelBlocked());
}

async function requestPermission(channelName: string): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await saveChannel(channelName);
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  return hasPermission();
}

async function getToken(): Promise<DeviceToken | null> {
  // This rejects without a Firebase configuration or Play services; local notifications need neither.
  const pushToken = await Notifications.getDevicePushTokenAsync().catch(() => null);
  return (
    pushToken && { token: pushToken.data, platform: Platform.OS === 'ios' ? 'ios' : 'android' }
  );
}

function subscribeToTaps(listener: () => void): () => void {
  function handleTap(): void {
    // A reload, as for a change of writing direction, would otherwise report the tap again.
    Notifications.clearLastNotificationResponse();
    listener();
  }
  if (Notifications.getLastNotificationResponse()) handleTap();
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  return () => subscription.remove();
}

async function replaceNotifications(
  notifications: ScheduledNotification[],
  channelName: string
): Promise<void> {
  await saveChannel(channelName);
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    // Android's alarms are inexact, so a notification can be due and not yet delivered.
    const isDue = Number(content.data?.deliveryTime) <= Date.now();
    const isListed = notifications.some(({ id }) => id === identifier);
    if (!isDue && !isListed) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // A request replaces the pending one that has its identifier.
  for (const { id, title, body, deliveryTime, isSilent } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: !isSilent, data: { deliveryTime } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deliveryTime,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createPushService(): PushService {
  let lastUpdate = Promise.resolve();

  /** Updates run in order, so that an earlier one cannot undo a cancellation. */
  function enqueueUpdate(runUpdate: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(runUpdate, runUpdate);
    return lastUpdate;
  }

  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission,
    requestPermission,
    openSystemSettings: openSettings,
    getToken,
    onReceive: subscribeToTaps,
    scheduleNotifications: (notifications, channelName) =>
      enqueueUpdate(() => replaceNotifications(notifications, channelName)),
    cancelNotifications: () =>
      enqueueUpdate(() => Notifications.cancelAllScheduledNotificationsAsync()),
  };
}
