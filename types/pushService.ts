import type { DeviceRegistration } from '@/types/api';

export type ScheduledNotification = {
  /** The same for a release in every language. */
  id: string;
  title: string;
  body: string;
  /** On the device clock. */
  deliveryTime: number;
  isSilent: boolean;
};

export type DeviceToken = Pick<DeviceRegistration, 'token' | 'platform'>;

/** `channelName` names the notifications in Android's settings. */
export type PushService = {
  /** Never shows a prompt. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt if the system still allows one. Resolves with true if granted. */
  requestPermission: (channelName: string) => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Resolves with null where the platform gives no token. */
  getToken: () => Promise<DeviceToken | null>;
  /**
   * Calls `listener` once for each tapped notification, including one that launched the app.
   * Returns the unsubscribe function.
   */
  onReceive: (listener: () => void) => () => void;
  /** Replaces the notifications that are not yet due. */
  scheduleNotifications: (
    notifications: ScheduledNotification[],
    channelName: string
  ) => Promise<void>;
  cancelNotifications: () => Promise<void>;
};
