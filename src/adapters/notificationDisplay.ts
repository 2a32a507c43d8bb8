import type { PushNotification, PushPayload } from '@/services/notifications';

/** `undetermined` means that the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The system's notification tray and the app icon's badge. */
export interface NotificationDisplay {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces a displayed notification that has the same id. */
  displayNotification(notification: PushNotification): Promise<void>;
  cancelNotifications(isMatch: (payload: PushPayload) => boolean): Promise<void>;
  /** Also reports a press that started the app. */
  onPress(handler: (payload: PushPayload) => void): () => void;
  setBadgeCount(count: number): Promise<void>;
}
