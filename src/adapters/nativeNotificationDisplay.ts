import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import palette from '@/constants/palette.json';
import { i18n } from '@/locales';
import { isCancellation, type PushNotification, type PushPayload } from '@/services/notifications';

import type { NotificationDisplay, NotificationPermission } from './notificationDisplay';

const SUMMARY_ID_PREFIX = 'summary-';
const CHANNEL_IDS = {
  message: 'dm',
  friendRequest: 'dm',
  comment: 'comments',
  like: 'reactions',
  storyReaction: 'reactions',
  story: 'stories',
} as const;

/** Notifee parses every Android text as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/\n/g, '<br>');
}

/** `data.body` is JSON in a notification that the app displayed, and an object in an APNs alert. */
function readPayload(notification: Notification | undefined): PushPayload | undefined {
  const body = notification?.data?.body;
  return typeof body === 'string' ? JSON.parse(body) : (body as PushPayload | undefined);
}

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function displayNotification(notification: PushNotification): Promise<void> {
  const { id, type, targetId } = notification;
  const channelId = CHANNEL_IDS[type];
  await notifee.createChannel({
    id: channelId,
    name: i18n.t(`notifications.types.${channelId}.label`),
    importance: channelId === 'dm' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });

  const isGrouped = type === 'message' && Platform.OS === 'android';
  const title = escapeText(notification.title);
  const body = escapeText(notification.text);
  const android: NotificationAndroid = {
    channelId,
    smallIcon: 'notification_icon',
    color: palette.light.accent,
    pressAction: { id: 'default' },
    showTimestamp: true,
    // A push that the server retried replaces its first copy silently.
    onlyAlertOnce: true,
    ...(isGrouped && { groupId: targetId, groupAlertBehavior: AndroidGroupAlertBehavior.CHILDREN }),
  };
  await notifee.displayNotification({
    id,
    title,
    body,
    data: { body: JSON.stringify(notification) },
    android: { ...android, style: { type: AndroidStyle.BIGTEXT, text: body } },
    ios: { threadId: targetId, sound: 'default' },
  });
  if (!isGrouped) return;
  // The summary outlives a deleted message, so it holds no message text.
  await notifee.displayNotification({
    id: SUMMARY_ID_PREFIX + targetId,
    title,
    subtitle: title,
    data: { body: JSON.stringify({ ...notification, text: '' }) },
    android: { ...android, groupSummary: true },
  });
}

async function cancelNotifications(isMatch: (payload: PushPayload) => boolean): Promise<void> {
  const cancelledIds = new Set<string>();
  const neededSummaryIds = new Set<string>();
  const summaryIds: string[] = [];
  for (const { id, notification } of await notifee.getDisplayedNotifications()) {
    const payload = readPayload(notification);
    if (!id || !payload) continue;
    if (id.startsWith(SUMMARY_ID_PREFIX)) summaryIds.push(id);
    else if (isMatch(payload)) cancelledIds.add(id);
    else if (!isCancellation(payload)) neededSummaryIds.add(SUMMARY_ID_PREFIX + payload.targetId);
  }
  const ids = [...cancelledIds, ...summaryIds.filter((id) => !neededSummaryIds.has(id))];
  await Promise.all(ids.map((id) => notifee.cancelDisplayedNotification(id)));
}

/** Call it from the entry point: Notifee needs its background handler before any component. */
export function createNativeNotificationDisplay(): NotificationDisplay {
  let pressHandler: ((payload: PushPayload) => void) | null = null;
  let pendingPress: PushPayload | undefined;

  function reportPress(payload: PushPayload | undefined): void {
    if (!payload) return;
    pendingPress = pressHandler ? undefined : payload;
    pressHandler?.(payload);
  }
  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(readPayload(detail.notification));
  }
  // Notifee passes the press on an APNs alert on to expo-notifications.
  function handleExpoResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    reportPress(response.notification.request.content.data as PushPayload | undefined);
  }
  notifee.onBackgroundEvent(handleNotifeeEvent);
  notifee.onForegroundEvent(handleNotifeeEvent);
  Notifications.addNotificationResponseReceivedListener(handleExpoResponse);

  return {
    displayNotification,
    cancelNotifications,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    setBadgeCount: (count) => notifee.setBadgeCount(count),
    onPress(handler) {
      pressHandler = handler;
      reportPress(pendingPress);
      if (Platform.OS === 'ios') handleExpoResponse(Notifications.getLastNotificationResponse());
      else
        void notifee
          .getInitialNotification()
          .then((initial) => reportPress(readPayload(initial?.notification)));
      return () => {
        if (pressHandler === handler) pressHandler = null;
      };
    },
  };
}
