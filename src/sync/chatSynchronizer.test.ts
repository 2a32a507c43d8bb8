import {
  addPeer,
  createBodies,
  createChat,
  deleteForEveryone,
  sendTexts,
} from '@test/chat/conversations';
import { startDevice, stopDevices, waitUntil } from '@test/chat/device';

afterEach(stopDevices);

async function fetchReadSequence(user, conversationId: string): Promise<number> {
  return (await user.api.get(`/conversations/${conversationId}`)).data.lastReadSequence;
}

test('120 messages and a deletion made while offline all arrive', async () => {
  const { user, peer, conversationId } = await createChat();
  const [olderMessage] = await sendTexts(peer, conversationId, ['older']);
  const device = await startDevice(user);
  await device.openChat(conversationId);
  device.goOffline();
  await sendTexts(peer, conversationId, createBodies(120));
  await deleteForEveryone(peer, olderMessage!.id);

  await device.goOnline();

  expect(device.listBodies(conversationId)).toEqual([null, ...createBodies(120)]);
  expect(device.listMessages(conversationId)[0]).toMatchObject({ deletedForAll: true });
});

test('a device that is far behind takes the newest page and can page back to the rest', async () => {
  const { user, peer, conversationId } = await createChat();
  const device = await startDevice(user);
  await device.openChat(conversationId);
  device.goOffline();
  await sendTexts(peer, conversationId, createBodies(320));

  await device.goOnline();
  const initialCount = device.listMessages(conversationId).length;
  await device.loadWholeHistory(conversationId);

  expect(initialCount).toBe(50);
  expect(device.listBodies(conversationId)).toEqual(createBodies(320));
});

test('returning to the foreground catches up after the socket lost events silently', async () => {
  const { user, peer, conversationId } = await createChat();
  const device = await startDevice(user);
  device.connection.setState({ isForeground: false });
  device.realtime.chooseFault = () => 'drop';
  await sendTexts(peer, conversationId, ['while locked']);

  device.connection.setState({ isForeground: true });
  await waitUntil(() => device.listMessages(conversationId).length > 0);

  expect(device.listBodies(conversationId)).toEqual(['while locked']);
});

test('an event after a lost one fetches the lost message', async () => {
  const { user, peer, conversationId } = await createChat();
  const device = await startDevice(user);
  let eventCount = 0;
  device.realtime.chooseFault = (kind) =>
    kind === 'event' && eventCount++ === 0 ? 'drop' : 'none';

  await sendTexts(peer, conversationId, ['lost', 'delivered']);
  await waitUntil(() => device.listMessages(conversationId).length === 2);

  expect(device.listBodies(conversationId)).toEqual(['lost', 'delivered']);
  expect(device.getConversation(conversationId).unreadCount).toBe(2);
});

test('the first message of a new chat adds that chat', async () => {
  const { user, peer, conversationId } = await createChat();
  const peerDevice = await startDevice(peer);

  await sendTexts(user, conversationId, ['hello']);
  await waitUntil(() => peerDevice.getConversation(conversationId));

  expect(peerDevice.getConversation(conversationId)).toMatchObject({
    peer: { id: user.id },
    unreadCount: 1,
  });
});

test('a first start with many chats loads them from the list', async () => {
  const { user, conversationId } = await createChat();
  const chats = await Promise.all(Array.from({ length: 11 }, () => addPeer(user)));

  const device = await startDevice(user);

  const expectedIds = [conversationId, ...chats.map((chat) => chat.conversationId)];
  expect(Object.keys(device.store.getState().conversations).sort()).toEqual(expectedIds.sort());
});

test('a deleted last message is a placeholder after an offline restart', async () => {
  const { user, peer, conversationId } = await createChat();
  const [message] = await sendTexts(peer, conversationId, ['secret']);
  const device = await startDevice(user);
  await deleteForEveryone(peer, message!.id);
  await waitUntil(() => device.getConversation(conversationId).lastMessage?.deletedForAll);

  await device.restart();

  expect(device.getConversation(conversationId).lastMessage).toMatchObject({ deletedForAll: true });
  expect(device.cacheStorage.getContents()).not.toContain('secret');
});

test('a count that a deletion made unknown is corrected after a restart', async () => {
  const { user, peer, conversationId } = await createChat();
  const [message] = await sendTexts(peer, conversationId, ['deleted', 'kept']);
  const device = await startDevice(user);
  device.realtime.subscribe('message:deleted', () => device.goOffline());
  await deleteForEveryone(peer, message!.id);
  await waitUntil(() => device.realtime.status === 'closed');

  await device.restart();
  await device.goOnline();

  expect(device.getConversation(conversationId).unreadCount).toBe(1);
});

test('a block removes the reactions of the blocked user from the cache', async () => {
  const { user, peer, conversationId } = await createChat();
  const [message] = await sendTexts(user, conversationId, ['hello']);
  await peer.api.put(`/messages/${message!.id}/reaction`, { emoji: '🎉' });
  const device = await startDevice(user);
  device.goOffline();
  await user.api.put(`/blocks/${peer.id}`);

  await device.goOnline();
  await device.restart();

  expect(device.listBodies(conversationId)).toEqual(['hello']);
  expect(device.cacheStorage.getContents()).not.toContain('🎉');
});

test('a message to an open chat is seen only once the app is in the foreground', async () => {
  const { user, peer, conversationId } = await createChat();
  const device = await startDevice(user);
  await device.openChat(conversationId);
  device.connection.setState({ isForeground: false });
  await sendTexts(peer, conversationId, ['hello']);
  await waitUntil(() => device.listMessages(conversationId).length === 1);
  const unreadCountInBackground = device.getConversation(conversationId).unreadCount;

  device.connection.setState({ isForeground: true });
  await waitUntil(() => fetchReadSequence(user, conversationId));

  expect(unreadCountInBackground).toBe(1);
  expect(device.getConversation(conversationId).unreadCount).toBe(0);
});

test('a chat that was read offline is reported after a restart', async () => {
  const { user, peer, conversationId } = await createChat();
  const [message] = await sendTexts(peer, conversationId, ['read offline']);
  const device = await startDevice(user);
  device.goOffline();
  await device.openChat(conversationId);
  await device.restart();
  await sendTexts(peer, conversationId, ['unread']);

  await device.goOnline();

  expect(await fetchReadSequence(user, conversationId)).toBe(message!.sequenceNumber);
  expect(device.getConversation(conversationId).unreadCount).toBe(1);
});

test("reading on one device clears the count on the user's other device", async () => {
  const { user, peer, conversationId } = await createChat();
  await sendTexts(peer, conversationId, ['hello']);
  const [phone, tablet] = await Promise.all([startDevice(user), startDevice(user)]);

  await phone.openChat(conversationId);
  await waitUntil(() => tablet.getConversation(conversationId).lastReadSequence > 0);

  expect(tablet.getConversation(conversationId).unreadCount).toBe(0);
});
