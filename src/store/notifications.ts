import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/adapters';
import type { NotificationDisplay } from '@/adapters/notificationDisplay';
import {
  isCancellation,
  savePushToken,
  type PushNotification,
  type PushPayload,
} from '@/services/notifications';
import type { ChatState } from '@/sync/chatState';
import { getEndpointId, keepPushRegistered } from '@/sync/pushRegistration';
import { isTombstone } from '@/sync/thread';

import type { AccountCore } from './accountCore';
import type { Chats } from './chats';

type NotificationFilter = (notification: PushNotification) => boolean;

interface BannerState {
  banner: PushNotification | null;
}

export interface Notifications {
  store: StoreApi<BannerState>;
  hideBanner: () => void;
  /** Removes the matching notifications from the system's tray and from the banner. */
  cancelNotifications: (isMatch: NotificationFilter) => Promise<void>;
}

/** Also removes each alert that iOS replaced with a cancellation's placeholder. */
function cancelDisplayed(display: NotificationDisplay, isMatch: NotificationFilter): Promise<void> {
  return display.cancelNotifications((payload) => isCancellation(payload) || isMatch(payload));
}

/** Handles a push that started the app in the background, or arrived while it is signed out. */
export async function handlePushWithoutAccountScope(
  { notificationDisplay, sessionStorage }: Adapters,
  payload: PushPayload,
): Promise<void> {
  if (isCancellation(payload)) {
    await cancelDisplayed(notificationDisplay, ({ id }) => id === payload.cancelledId);
  } else if (payload.recipientId === (await sessionStorage.readSession())?.userId) {
    await notificationDisplay.displayNotification(payload);
  }
}

/** Lists the chats whose last unread message has been read, on any device. */
function listNewlyReadChatIds(state: ChatState, previous: ChatState): string[] {
  if (state.conversations === previous.conversations) return [];
  return Object.values(state.conversations)
    .filter(({ id, unreadCount }) => unreadCount === 0 && previous.conversations[id]?.unreadCount)
    .map(({ id }) => id);
}

export function openNotifications(core: AccountCore, chats: Chats): Notifications {
  const { userId, adapters, connection, addCleanup } = core;
  const display = adapters.notificationDisplay;
  const store = createStore<BannerState>(() => ({
    banner: null,
  }));
  const hideBanner = () => store.setState({ banner: null });
  const gateway = adapters.createPushGateway(async (token) =>
    savePushToken(core.http, await getEndpointId(randomUUID), token),
  );

  function cancelNotifications(isMatch: NotificationFilter): Promise<void> {
    const { banner } = store.getState();
    if (banner && isMatch(banner)) hideBanner();
    return cancelDisplayed(display, isMatch);
  }

  function cancelChatNotifications(conversationId: string | null): void {
    if (conversationId) void cancelNotifications(({ targetId }) => targetId === conversationId);
  }

  async function handlePush(payload: PushPayload): Promise<void> {
    if (isCancellation(payload)) return cancelNotifications(({ id }) => id === payload.cancelledId);
    if (payload.recipientId !== userId) return;
    if (!connection.getState().isForeground) return display.displayNotification(payload);
    if (payload.targetId !== chats.store.getState().activeConversationId) {
      store.setState({ banner: payload });
    }
  }

  addCleanup(gateway.onReceive(handlePush));
  addCleanup(keepPushRegistered(gateway, core.realtime));
  addCleanup(
    chats.store.subscribe((state, previous) => {
      if (state.activeConversationId !== previous.activeConversationId) {
        cancelChatNotifications(state.activeConversationId);
      }
      listNewlyReadChatIds(state, previous).forEach(cancelChatNotifications);
    }),
  );
  addCleanup(
    connection.subscribe((state, previous) => {
      if (state.isForeground && !previous.isForeground) {
        cancelChatNotifications(chats.store.getState().activeConversationId);
      }
    }),
  );
  // A push can be lost, and a moderator's deletion sends none.
  addCleanup(
    chats.cache.subscribeToMessages((message) => {
      if (isTombstone(message)) {
        void cancelNotifications(({ id }) => id === message.id);
      }
    }),
  );
  addCleanup(async (reason) => {
    if (reason === 'unmount') return;
    // Not awaited: Android needs the network for it. Until then `recipientId` filters each push.
    gateway.unregister().catch(() => undefined);
    await Promise.all([cancelNotifications(() => true), display.setBadgeCount(0)]);
  });

  return { store, hideBanner, cancelNotifications };
}
