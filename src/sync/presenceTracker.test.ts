import { createStore } from 'zustand/vanilla';

import { createChat, sendTexts } from '@test/chat/conversations';
import { startDevice, stopDevices, waitUntil } from '@test/chat/device';
import type { TestUser } from '@test/factories';

import { INITIAL_PRESENCE_STATE, PresenceTracker } from './presenceTracker';

afterEach(async () => {
  jest.useRealTimers();
  await stopDevices();
});

async function startTracker(user: TestUser) {
  const device = await startDevice(user);
  const store = createStore(() => INITIAL_PRESENCE_STATE);
  const { http, realtime, connection } = device;
  const tracker = new PresenceTracker({ store, http, realtime, connection });
  device.goOffline();
  tracker.start();
  await device.goOnline();
  return {
    device,
    tracker,
    store,
    isOnline: (userId: string) => store.getState().presenceByUserId[userId]?.online ?? false,
    listTypingUsers: (id: string) => store.getState().typingUsersByConversationId[id] ?? [],
  };
}

test('a friend is offline once their app is in the background', async () => {
  const { user, peer } = await createChat();
  const peerSide = await startTracker(peer);
  const userSide = await startTracker(user);
  await waitUntil(() => userSide.isOnline(peer.id));

  peerSide.device.connection.setState({ isForeground: false });
  await waitUntil(() => !userSide.isOnline(peer.id));

  expect(userSide.store.getState().presenceByUserId[peer.id]).toMatchObject({ online: false });
});

test('nobody shows as online while this device is disconnected', async () => {
  const { user, peer } = await createChat();
  const [userSide] = await Promise.all([startTracker(user), startTracker(peer)]);
  await waitUntil(() => userSide.isOnline(peer.id));

  userSide.device.goOffline();

  expect(userSide.isOnline(peer.id)).toBe(false);
});

test('a typing signal clears after 5 seconds without another', async () => {
  const { user, peer, conversationId } = await createChat();
  const [userSide, peerSide] = await Promise.all([startTracker(user), startTracker(peer)]);
  const signalReceived = new Promise((resolve) =>
    userSide.device.realtime.subscribe('typing', resolve),
  );
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  peerSide.tracker.reportTyping(conversationId, true);
  await signalReceived;

  jest.advanceTimersByTime(4999);
  const usersBeforeTimeout = userSide.listTypingUsers(conversationId);
  jest.advanceTimersByTime(1);

  expect(usersBeforeTimeout).toEqual([{ userId: peer.id, displayName: peer.displayName }]);
  expect(userSide.listTypingUsers(conversationId)).toEqual([]);
});

test("a message clears its sender's typing signal", async () => {
  const { user, peer, conversationId } = await createChat();
  const [userSide, peerSide] = await Promise.all([startTracker(user), startTracker(peer)]);
  peerSide.tracker.reportTyping(conversationId, true);
  await waitUntil(() => userSide.listTypingUsers(conversationId).length > 0);

  await sendTexts(peer, conversationId, ['hello']);
  await waitUntil(() => userSide.device.listMessages(conversationId).length > 0);

  expect(userSide.listTypingUsers(conversationId)).toEqual([]);
});
