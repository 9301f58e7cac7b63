import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceToken, PushService, ScheduledNotification } from '@/types/pushService';

const PERMISSION_STORAGE_KEY = 'dev.notificationPermission';

/** Like a phone, it prompts once and remembers the answer. It delivers no notification. */
export class FakePushService implements PushService {
  pendingNotifications: ScheduledNotification[] = [];
  private hasUnreportedTap = false;
  private tapListener: (() => void) | null = null;

  /** `promptForPermission` replaces the system's prompt and its settings page. */
  constructor(private readonly promptForPermission: () => Promise<boolean>) {}

  async setPermission(isGranted: boolean): Promise<void> {
    await AsyncStorage.setItem(PERMISSION_STORAGE_KEY, isGranted ? 'granted' : 'denied');
  }

  /** Before the app has started, this is the tap that launches it. */
  tapNotification(): void {
    this.hasUnreportedTap = !this.tapListener;
    this.tapListener?.();
  }

  async hasPermission(): Promise<boolean> {
    return (await AsyncStorage.getItem(PERMISSION_STORAGE_KEY)) === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (!(await AsyncStorage.getItem(PERMISSION_STORAGE_KEY))) {
      await this.setPermission(await this.promptForPermission());
    }
    return this.hasPermission();
  }

  async openSystemSettings(): Promise<void> {
    await this.setPermission(await this.promptForPermission());
  }

  async getToken(): Promise<DeviceToken> {
    return { token: 'fake-device-token', platform: 'ios' };
  }

  onReceive(listener: () => void): () => void {
    this.tapListener = listener;
    if (this.hasUnreportedTap) this.tapNotification();
    return () => {
      this.tapListener = null;
    };
  }

  async scheduleNotifications(notifications: ScheduledNotification[]): Promise<void> {
    this.pendingNotifications = notifications;
  }

  async cancelNotifications(): Promise<void> {
    this.pendingNotifications = [];
  }
}
