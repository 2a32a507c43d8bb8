import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { PushPayload, PushToken } from '@/services/notifications';

import type { PushGatewayFactory, PushHandler } from './pushGateway';

const TASK_NAME = 'kinloop-push';

// Null while no account scope is open.
let scopeHandler: PushHandler | null = null;

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', token: data };
}

/** The task receives every Android push, in any app state, and the iOS cancellations. */
export function registerBackgroundPushTask(fallbackHandler: PushHandler): void {
  defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data: event }) => {
    const json = 'data' in event && event.data.dataString;
    if (json) await (scopeHandler ?? fallbackHandler)(JSON.parse(json));
  });
  void Notifications.registerTaskAsync(TASK_NAME);
}

export const createNativePushGateway: PushGatewayFactory = (saveToken) => ({
  getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),
  register: saveToken,
  unregister: () => Notifications.unregisterForNotificationsAsync(),

  onReceive(handler) {
    scopeHandler = handler;
    // iOS displays an alert itself in the background, and reports it here in the foreground.
    const subscription =
      Platform.OS === 'ios'
        ? Notifications.addNotificationReceivedListener(({ request }) => {
            if (request.content.data) void handler(request.content.data as PushPayload);
          })
        : null;
    return () => {
      if (scopeHandler === handler) scopeHandler = null;
      subscription?.remove();
    };
  },

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) => handler(toPushToken(token)));
    return () => subscription.remove();
  },
});
