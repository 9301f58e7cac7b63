import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createPushService } from '@/services/pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const CHANNEL_NAME = 'New-case alerts';
const NOW = 1_000_000;
const NOTIFICATION = {
  id: 'release-1',
  title: 'Title',
  body: 'Body',
  deliveryTime: NOW + 1000,
  isSilent: false,
};

function setPendingNotification(identifier: string, deliveryTime: number) {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier, content: { data: { deliveryTime } } },
  ] as never);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  native.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  native.getLastNotificationResponse.mockReturnValue(null);
  native.getNotificationChannelAsync.mockResolvedValue(null);
  native.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
});

test('checking the permission shows no prompt', async () => {
  await createPushService().hasPermission();

  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('a request resolves with the answer %s', async (granted) => {
  native.getPermissionsAsync.mockResolvedValue({ granted } as never);

  expect(await createPushService().requestPermission(CHANNEL_NAME)).toBe(granted);
});

test('only Android creates a channel, before the prompt', async () => {
  await createPushService().requestPermission(CHANNEL_NAME);

  const promptOrder = native.requestPermissionsAsync.mock.invocationCallOrder[0]!;
  const channelOrders = native.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(channelOrders.filter((order) => order < promptOrder)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0
  );
});

test('a blocked channel is a denial on Android only', async () => {
  native.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  } as never);

  expect(await createPushService().hasPermission()).toBe(Platform.OS !== 'android');
});

test('the settings link opens the system settings', async () => {
  await createPushService().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the token comes with its platform', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token-1' });

  expect(await createPushService().getToken()).toEqual({ token: 'token-1', platform: Platform.OS });
});

test('the token is null where the platform gives none', async () => {
  native.getDevicePushTokenAsync.mockRejectedValue(new Error('Firebase is not initialized.'));

  expect(await createPushService().getToken()).toBeNull();
});

test.each([true, false])(
  'schedules a notification with isSilent %s under its ID',
  async (isSilent) => {
    await createPushService().scheduleNotifications([{ ...NOTIFICATION, isSilent }], CHANNEL_NAME);

    expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'release-1',
      content: expect.objectContaining({ title: 'Title', body: 'Body', sound: !isSilent }),
      trigger: { type: 'date', date: NOTIFICATION.deliveryTime, channelId: 'releases' },
    });
  }
);

test('cancels the notification of a release that is no longer scheduled', async () => {
  setPendingNotification('release-2', NOW + 1);

  await createPushService().scheduleNotifications([NOTIFICATION], CHANNEL_NAME);

  expect(native.cancelScheduledNotificationAsync.mock.calls).toEqual([['release-2']]);
});

test('keeps a notification that is due and not yet delivered', async () => {
  setPendingNotification('release-0', NOW - 1);

  await createPushService().scheduleNotifications([NOTIFICATION], CHANNEL_NAME);

  expect(native.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('a cancellation waits for the update before it', async () => {
  const pushService = createPushService();

  await Promise.all([
    pushService.scheduleNotifications([NOTIFICATION], CHANNEL_NAME),
    pushService.cancelNotifications(),
  ]);

  expect(native.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
    native.scheduleNotificationAsync.mock.invocationCallOrder[0]!
  );
});

test('reports the tap that launched the app, and clears it', () => {
  native.getLastNotificationResponse.mockReturnValue({} as never);
  const listener = jest.fn();

  createPushService().onReceive(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createPushService().onReceive(listener);

  native.addNotificationResponseReceivedListener.mock.lastCall![0]({} as never);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('shows a notification that is due while the app is open', async () => {
  createPushService();

  const handler = native.setNotificationHandler.mock.lastCall![0]!;

  expect(await handler.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});
