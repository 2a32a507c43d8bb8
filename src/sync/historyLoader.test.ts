import { createBodies, createChat, deleteForEveryone, sendTexts } from '@test/chat/conversations';
import { startDevice, stopDevices, waitUntil } from '@test/chat/device';

import { findMessage } from './thread';

afterEach(stopDevices);

async function openLongChat() {
  const { user, peer, conversationId } = await createChat();
  const messages = await sendTexts(peer, conversationId, createBodies(200));
  const device = await startDevice(user);
  const closeChat = await device.openChat(conversationId);
  return { device, history: device.engine.history, peer, conversationId, messages, closeChat };
}

test('a jump to an old message opens a range around it', async () => {
  const { device, history, conversationId, messages } = await openLongChat();

  await history.showMessage(conversationId, messages[59]!.id);

  const { detachedRange } = device.getThread(conversationId);
  expect(detachedRange?.messages.map(({ body }) => body)).toEqual(createBodies(85).slice(35));
});

test('paging both ways from an old message reaches the whole history', async () => {
  const { device, history, conversationId, messages } = await openLongChat();
  await history.showMessage(conversationId, messages[59]!.id);

  await history.loadOlderMessages(conversationId);
  while (device.getThread(conversationId).detachedRange) {
    await history.loadNewerMessages(conversationId);
  }

  expect(device.listBodies(conversationId)).toEqual(createBodies(200));
});

test('a message that arrives during a jump stays unread until the return to the newest', async () => {
  const { device, history, peer, conversationId, messages } = await openLongChat();
  await history.showMessage(conversationId, messages[0]!.id);
  await sendTexts(peer, conversationId, ['new']);
  await waitUntil(() => device.listBodies(conversationId).includes('new'));
  const unreadCountDuringJump = device.getConversation(conversationId).unreadCount;

  history.showNewestMessages(conversationId);

  expect(unreadCountDuringJump).toBe(1);
  expect(device.getConversation(conversationId).unreadCount).toBe(0);
});

test('a deletion reaches a quoted message outside the cached range', async () => {
  const { device, history, peer, conversationId, messages } = await openLongChat();
  const quotedId = messages[0]!.id;
  await history.loadReference(conversationId, quotedId);
  device.goOffline();
  await deleteForEveryone(peer, quotedId);

  await device.goOnline();

  expect(findMessage(device.getThread(conversationId), quotedId)).toMatchObject({
    body: null,
    deletedForAll: true,
  });
});

test('a page that was in flight during a deletion does not restore the message', async () => {
  const { device, history, peer, conversationId, messages } = await openLongChat();
  const deletedId = messages[149]!.id;
  const interceptorId = device.http.interceptors.response.use(async (response) => {
    device.http.interceptors.response.eject(interceptorId);
    await deleteForEveryone(peer, deletedId);
    await waitUntil(() => device.getThread(conversationId).cursor === 201);
    return response;
  });

  await history.loadOlderMessages(conversationId);

  expect(findMessage(device.getThread(conversationId), deletedId)).toMatchObject({ body: null });
});

test('closing a chat frees its older pages', async () => {
  const { device, conversationId, closeChat } = await openLongChat();
  await device.loadWholeHistory(conversationId);

  closeChat();

  expect(device.listBodies(conversationId)).toEqual(createBodies(200).slice(-50));
});
