import type { NotificationDisplay, NotificationPermission } from '@/adapters/notificationDisplay';
import type { PushNotification, PushPayload } from '@/services/notifications';

const displayedNotifications = new Map<Notification, PushNotification>();
const pressHandlers = new Set<(payload: PushPayload) => void>();

function readPermission(): NotificationPermission {
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** The browser's own notifications, which appear while the preview's tab is hidden. */
export const browserNotificationDisplay: NotificationDisplay = {
  getPermission: async () => readPermission(),
  requestPermission: () => Notification.requestPermission().then(readPermission),

  async displayNotification(payload) {
    const notification = new Notification(payload.title, { body: payload.text, tag: payload.id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      pressHandlers.forEach((handler) => handler(payload));
    };
    displayedNotifications.set(notification, payload);
  },

  async cancelNotifications(isMatch) {
    for (const [notification, payload] of displayedNotifications) {
      if (!isMatch(payload)) continue;
      notification.close();
      displayedNotifications.delete(notification);
    }
  },

  onPress(handler) {
    pressHandlers.add(handler);
    return () => void pressHandlers.delete(handler);
  },

  // A browser tab has no icon badge.
  setBadgeCount: async () => {},
};
