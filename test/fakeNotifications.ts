import { randomUUID } from 'node:crypto';

import type { NotificationDisplay, NotificationPermission } from '@/adapters/notificationDisplay';
import type { PushGatewayFactory, PushHandler } from '@/adapters/pushGateway';
import type { PushNotification, PushPayload } from '@/services/notifications';

export class FakePushDevice {
  isRegistered = false;
  isServiceAvailable = true;
  tokenRequestCount = 0;
  private token = randomUUID();
  private handler: PushHandler | null = null;

  createGateway: PushGatewayFactory = (saveToken) => ({
    getToken: async () => {
      this.tokenRequestCount += 1;
      if (!this.isServiceAvailable) throw new Error('The push service is unavailable');
      return { platform: 'ios', token: this.token };
    },
    register: async (token) => {
      await saveToken(token);
      this.isRegistered = true;
    },
    unregister: async () => void (this.isRegistered = false),
    onReceive: (handler) => {
      this.handler = handler;
      return () => void (this.handler = null);
    },
    onTokenChange: () => () => {},
  });

  async deliverPush(payload: PushPayload) {
    await this.handler?.(payload);
  }
}

export class FakeNotificationDisplay implements NotificationDisplay {
  notifications: PushNotification[] = [];
  badgeCount = 0;
  /** The notification whose press started the app. */
  initialPress: PushNotification | null = null;

  constructor(public permission: NotificationPermission = 'granted') {}

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = 'granted' as const);
  setBadgeCount = async (count: number) => void (this.badgeCount = count);

  async displayNotification(notification: PushNotification) {
    this.notifications.push(notification);
  }

  async cancelNotifications(isMatch: (payload: PushPayload) => boolean) {
    this.notifications = this.notifications.filter((notification) => !isMatch(notification));
  }

  onPress(handler: (payload: PushPayload) => void) {
    if (this.initialPress) handler(this.initialPress);
    this.initialPress = null;
    return () => {};
  }
}

export function buildNotification(fields: Partial<PushNotification> = {}): PushNotification {
  return {
    id: randomUUID(),
    recipientId: randomUUID(),
    type: 'message',
    actorId: randomUUID(),
    targetId: randomUUID(),
    title: 'Maya',
    text: 'Lunch?',
    ...fields,
  };
}
