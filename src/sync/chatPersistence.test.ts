import { randomUUID } from 'node:crypto';
import { setImmediate as waitForPendingWrites } from 'node:timers/promises';

import { createChat, sendTexts } from '@test/chat/conversations';
import { type Device, startDevice, stopDevices } from '@test/chat/device';

import { MAX_THREAD_COUNT } from './chatCache';
import { MAX_STORED_CONVERSATION_COUNT, MAX_STORED_THREAD_LENGTH } from './chatPersistence';

afterEach(stopDevices);

/** An offline device with one real chat, which the tests copy to get volume without the server. */
async function startOfflineDevice() {
  const { user, peer, conversationId } = await createChat();
  await sendTexts(peer, conversationId, ['hello']);
  const device = await startDevice(user);
  device.goOffline();
  return { device, conversationId };
}

function addConversationCopies(device: Device, conversationId: string, count: number): string[] {
  const original = device.getConversation(conversationId);
  const copies = Array.from({ length: count }, () => {
    const id = randomUUID();
    return { ...original, id, lastMessage: { ...original.lastMessage!, conversationId: id } };
  });
  device.engine.cache.storeConversations(copies);
  return copies.map(({ id }) => id);
}

function receiveMessages(device: Device, conversationId: string, count: number, body = 'hello') {
  for (let index = 0; index < count; index += 1) {
    const { lastMessage, changeSequence } = device.getConversation(conversationId);
    const sequences = { sequenceNumber: changeSequence + 1, changeSequence: changeSequence + 1 };
    device.engine.cache.receiveMessage({ ...lastMessage!, ...sequences, id: randomUUID(), body });
  }
}

async function measureIncomingMessage(device: Device, conversationId: string) {
  await waitForPendingWrites();
  device.cacheStorage.writtenLengths = [];
  receiveMessages(device, conversationId, 1);
  await waitForPendingWrites();
  const { writtenLengths } = device.cacheStorage;
  return { count: writtenLengths.length, length: writtenLengths.reduce((sum, next) => sum + next) };
}

test('an incoming message writes the same amount whatever the history and the number of chats', async () => {
  const { device, conversationId } = await startOfflineDevice();
  await device.openChat(conversationId);
  receiveMessages(device, conversationId, 100);
  const smallAccountWrite = await measureIncomingMessage(device, conversationId);

  addConversationCopies(device, conversationId, 300);
  receiveMessages(device, conversationId, 2000);
  const largeAccountWrite = await measureIncomingMessage(device, conversationId);

  expect(largeAccountWrite.count).toBe(2);
  expect(largeAccountWrite.length).toBeLessThan(smallAccountWrite.length * 1.05);
});

test('after 20,000 messages and a restart the cache is bounded and the outbox is intact', async () => {
  const { device, conversationId } = await startOfflineDevice();
  await device.sendText(conversationId, 'unsent');
  for (const id of addConversationCopies(device, conversationId, 100)) {
    receiveMessages(device, id, 200);
    await waitForPendingWrites();
  }

  await device.restart();

  const { conversations, threads } = device.store.getState();
  expect(Object.keys(conversations)).toHaveLength(101);
  expect(Object.keys(threads)).toHaveLength(MAX_THREAD_COUNT);
  expect(device.cacheStorage.getContents().length).toBeLessThan(2_000_000);
  expect(device.listOutboxEntries()).toMatchObject([{ message: { body: 'unsent' } }]);
});

test('a thread of very long messages is stored within the size limit', async () => {
  const { device, conversationId } = await startOfflineDevice();

  receiveMessages(device, conversationId, 50, '👨‍👩‍👧‍👦'.repeat(4000));
  await device.restart();

  const thread = device.getThread(conversationId);
  expect(JSON.stringify(thread).length).toBeLessThanOrEqual(MAX_STORED_THREAD_LENGTH);
  expect(thread.messages.at(-1)?.sequenceNumber).toBe(51);
  expect(thread.hasOlder).toBe(true);
});

test('the number of stored chats is bounded', async () => {
  const { device, conversationId } = await startOfflineDevice();

  addConversationCopies(device, conversationId, MAX_STORED_CONVERSATION_COUNT + 10);
  await device.restart();

  const { conversations } = device.store.getState();
  expect(Object.keys(conversations)).toHaveLength(MAX_STORED_CONVERSATION_COUNT);
});

test('a draft survives a restart', async () => {
  const { device, conversationId } = await startOfflineDevice();

  device.engine.actions.setDraft(conversationId, { text: 'About the tickets' });
  await device.restart();

  expect(device.store.getState().drafts).toEqual({
    [conversationId]: { text: 'About the tickets', replyToId: null },
  });
});

test('a change that storage refused is written with the next one', async () => {
  const { device, conversationId } = await startOfflineDevice();
  device.storage.isFailing = true;
  device.engine.actions.setDraft(conversationId, { text: 'first' });
  await waitForPendingWrites();

  device.storage.isFailing = false;
  device.engine.actions.setDraft('other', { text: 'second' });
  await waitForPendingWrites();
  await device.restart({ isKilled: true });

  expect(device.store.getState().drafts[conversationId]).toEqual({
    text: 'first',
    replyToId: null,
  });
});
