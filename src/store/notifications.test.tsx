import { waitFor } from '@testing-library/react-native';

import { deviceStorage } from '@/sync/storage';
import { createTestAdapters, FakeSessionStorage } from '@test/adapters';
import { API_URL, createDirectConversation, createUser, sendMessage } from '@test/factories';
import { buildNotification, FakePushDevice } from '@test/fakeNotifications';

import { handlePushWithoutAccountScope } from './notifications';
import { createSessionStore } from './session';

const stores = [];

afterEach(() =>
  Promise.all(stores.splice(0).map((store) => store.getState().scope?.close('unmount'))),
);

async function createPhone() {
  const user = await createUser();
  const device = new FakePushDevice();
  await deviceStorage.writeValue('installed', true);
  const adapters = createTestAdapters({
    createPushGateway: device.createGateway,
    sessionStorage: new FakeSessionStorage({ accessToken: user.token, userId: user.id }),
  });
  const notification = buildNotification({ recipientId: user.id });
  return { user, device, adapters, display: adapters.notificationDisplay, notification };
}

async function startApp(adapters) {
  const store = createSessionStore(adapters, API_URL);
  stores.push(store);
  await store.getState().restoreSession();
  return store.getState();
}

function getBanner(scope) {
  return scope.notifications.store.getState().banner;
}

test('a failed registration is retried at the next launch', async () => {
  const { device, adapters } = await createPhone();
  device.isServiceAvailable = false;
  const { scope } = await startApp(adapters);
  await waitFor(() => expect(device.tokenRequestCount).toBeGreaterThan(0));
  await scope.close('unmount');
  device.isServiceAvailable = true;

  await startApp(adapters);

  await waitFor(() => expect(device.isRegistered).toBe(true));
});

test('a push in the foreground shows a banner and no system notification', async () => {
  const { device, adapters, display, notification } = await createPhone();
  const { scope } = await startApp(adapters);

  await device.deliverPush(notification);

  expect([getBanner(scope), display.notifications]).toEqual([notification, []]);
});

test('a push for the open chat shows nothing', async () => {
  const { device, adapters, display, notification } = await createPhone();
  const { scope } = await startApp(adapters);
  scope.chats.store.setState({ activeConversationId: notification.targetId });

  await device.deliverPush(notification);

  expect([getBanner(scope), display.notifications]).toEqual([null, []]);
});

test('a push for the open chat is displayed while the app is in the background', async () => {
  const { device, adapters, display, notification } = await createPhone();
  const { scope } = await startApp(adapters);
  scope.chats.store.setState({ activeConversationId: notification.targetId });
  scope.connection.setState({ isForeground: false });

  await device.deliverPush(notification);

  expect(display.notifications).toEqual([notification]);
});

test("another account's push shows no banner", async () => {
  const { device, adapters } = await createPhone();
  const { scope } = await startApp(adapters);

  await device.deliverPush(buildNotification());

  expect(getBanner(scope)).toBeNull();
});

test('opening a chat cancels only its notifications', async () => {
  const { user, adapters, display, notification } = await createPhone();
  const otherNotification = buildNotification({ recipientId: user.id });
  display.notifications = [notification, otherNotification];
  const { scope } = await startApp(adapters);

  scope.chats.store.setState({ activeConversationId: notification.targetId });

  expect(display.notifications).toEqual([otherNotification]);
});

test('a deleted message loses its notification although no cancellation arrives', async () => {
  const { user, adapters, display } = await createPhone();
  const sender = await createUser();
  const conversationId = await createDirectConversation(sender, user);
  const message = await sendMessage(sender, conversationId, { body: 'Wrong chat' });
  display.notifications = [buildNotification({ id: message.id, targetId: conversationId })];
  await sender.api.delete(`/messages/${message.id}?scope=everyone`);

  await startApp(adapters);

  await waitFor(() => expect(display.notifications).toEqual([]));
});

test('signing out unregisters the device and cancels every notification', async () => {
  const { device, adapters, display, notification } = await createPhone();
  const { signOut } = await startApp(adapters);
  await waitFor(() => expect(device.isRegistered).toBe(true));
  display.notifications = [notification];

  await signOut();

  expect([device.isRegistered, display.notifications]).toEqual([false, []]);
});

describe('while the app is not running', () => {
  test("only the stored account's push is displayed", async () => {
    const { adapters, display, notification } = await createPhone();

    await handlePushWithoutAccountScope(adapters, notification);
    await handlePushWithoutAccountScope(adapters, buildNotification());

    expect(display.notifications).toEqual([notification]);
  });

  test('a cancellation removes the notification', async () => {
    const { user, adapters, display, notification } = await createPhone();
    display.notifications = [notification];

    await handlePushWithoutAccountScope(adapters, {
      cancelledId: notification.id,
      recipientId: user.id,
    });

    expect(display.notifications).toEqual([]);
  });
});
