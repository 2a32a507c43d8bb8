import { randomUUID } from 'node:crypto';

import {
  addPeer,
  createChat,
  deleteForEveryone,
  fetchAllBodies,
  fetchAllMessages,
  sendTexts,
} from '@test/chat/conversations';
import { startDevice, stopDevices, waitUntil } from '@test/chat/device';
import type { TestUser } from '@test/factories';

import { ApiError } from '@/services/http';

const HOUR_MS = 60 * 60 * 1000;
const FILE = { kind: 'file', fileKey: 'notes', mime: 'text/plain', bytes: 5 } as const;

function createUploader(user: TestUser) {
  return {
    uploadAttachment: jest.fn(async ({ kind, mime, bytes }, _options) => {
      const { data } = await user.api.post('/media', { kind, mime, bytes, fileName: 'notes.txt' });
      const form = new FormData();
      form.append('file', new Blob(['notes']), 'notes.txt');
      await user.api.put(data.uploadUrl, form);
      return { id: data.id as string };
    }),
    releaseAttachment: jest.fn(async () => undefined),
  };
}

function moveDeviceClock(offsetMs: number) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + offsetMs);
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await stopDevices();
});

test('a lost acknowledgement leaves one row and one event', async () => {
  const { user, peer, conversationId } = await createChat();
  const [device, peerDevice] = await Promise.all([startDevice(user), startDevice(peer)]);
  const handleNewMessage = jest.fn();
  peerDevice.realtime.subscribe('message:new', ({ body }) => handleNewMessage(body));
  let droppedCount = 0;
  device.realtime.chooseFault = (kind) =>
    kind === 'acknowledgement' && droppedCount++ === 0 ? 'drop' : 'none';

  await device.sendText(conversationId, 'first');
  await device.sendText(conversationId, 'second');
  await waitUntil(() => peerDevice.listBodies(conversationId).includes('second'));

  expect(await fetchAllBodies(user, conversationId)).toEqual(['first', 'second']);
  expect(handleNewMessage.mock.calls).toEqual([['first'], ['second']]);
});

test('text, an attachment and text queued offline arrive in order after a restart', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user, { uploader: createUploader(user) });
  device.goOffline();
  await device.sendText(conversationId, 'before');
  await device.engine.outbox.enqueueMessage(conversationId, {
    kind: 'attachment',
    attachment: FILE,
    body: 'caption',
  });
  await device.sendText(conversationId, 'after');

  await device.restart({ isKilled: true });
  await device.goOnline();
  await device.waitForEmptyOutbox();

  expect(await fetchAllBodies(user, conversationId)).toEqual(['before', 'caption', 'after']);
});

test('a sent attachment releases its local file', async () => {
  const { user, conversationId } = await createChat();
  const uploader = createUploader(user);
  const device = await startDevice(user, { uploader });

  await device.engine.outbox.enqueueMessage(conversationId, {
    kind: 'attachment',
    attachment: FILE,
  });
  await waitUntil(() => uploader.releaseAttachment.mock.calls.length > 0);

  expect(uploader.releaseAttachment).toHaveBeenCalledWith(FILE);
});

test('an attachment whose upload the server has removed is uploaded again', async () => {
  const { user, conversationId } = await createChat();
  const uploader = createUploader(user);
  uploader.uploadAttachment.mockResolvedValueOnce({ id: randomUUID() });
  const device = await startDevice(user, { uploader });

  await device.engine.outbox.enqueueMessage(conversationId, {
    kind: 'attachment',
    attachment: FILE,
  });
  await device.waitForEmptyOutbox();

  expect(await fetchAllMessages(user, conversationId)).toMatchObject([{ kind: 'file' }]);
});

test('an attachment that is refused after a second upload fails', async () => {
  const { user, conversationId } = await createChat();
  const uploader = createUploader(user);
  uploader.uploadAttachment.mockResolvedValue({ id: randomUUID() });
  const device = await startDevice(user, { uploader });

  await device.engine.outbox.enqueueMessage(conversationId, {
    kind: 'attachment',
    attachment: FILE,
  });
  await waitUntil(() => device.listOutboxEntries()[0]?.errorCode);

  expect(device.listOutboxEntries()).toMatchObject([{ errorCode: 'media_unavailable' }]);
});

test('cancelling an upload aborts it and sends the next message', async () => {
  const { user, conversationId } = await createChat();
  const uploader = createUploader(user);
  uploader.uploadAttachment.mockReturnValue(new Promise(() => {}));
  const device = await startDevice(user, { uploader });
  const { outbox } = device.engine;
  const id = await outbox.enqueueMessage(conversationId, { kind: 'attachment', attachment: FILE });
  await device.sendText(conversationId, 'next');

  await outbox.discardMessage(id);
  await device.waitForEmptyOutbox();

  expect(uploader.uploadAttachment.mock.calls[0]![1].signal.aborted).toBe(true);
  expect(await fetchAllBodies(user, conversationId)).toEqual(['next']);
});

test('a refused upload fails with its reason and does not hold up later messages', async () => {
  const { user, conversationId } = await createChat();
  const uploader = createUploader(user);
  uploader.uploadAttachment.mockRejectedValue(new ApiError('file_too_large', 413));
  const device = await startDevice(user, { uploader });

  await device.engine.outbox.enqueueMessage(conversationId, {
    kind: 'attachment',
    attachment: FILE,
  });
  await device.sendText(conversationId, 'later');
  await waitUntil(() => device.listBodies(conversationId).includes('later'));

  expect(device.listOutboxEntries()).toMatchObject([{ errorCode: 'file_too_large' }]);
});

test('a message to a user who blocked the sender fails at once', async () => {
  const { user, peer, conversationId } = await createChat();
  const device = await startDevice(user);
  await peer.api.put(`/blocks/${user.id}`);

  await device.sendText(conversationId, 'hello');
  await waitUntil(() => device.listOutboxEntries()[0]?.errorCode);

  expect(device.listOutboxEntries()).toMatchObject([{ errorCode: 'cannot_message_user' }]);
});

test('a forward whose source was deleted keeps none of its content', async () => {
  const { user, peer, conversationId } = await createChat();
  const destination = await addPeer(user);
  const [source] = await sendTexts(peer, conversationId, ['secret']);
  const device = await startDevice(user);
  await deleteForEveryone(peer, source!.id);

  await device.engine.outbox.enqueueMessage(destination.conversationId, {
    kind: 'forward',
    source: source!,
  });
  await waitUntil(() => device.listOutboxEntries()[0]?.errorCode);
  await device.restart();

  expect(device.listOutboxEntries()).toMatchObject([{ errorCode: 'source_unavailable' }]);
  expect(device.storage.getContents()).not.toContain('secret');
});

test('attempts follow the backoff of 2, 4, 8 … up to 60 seconds', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user);
  jest.useFakeTimers({ now: 0 });
  const attemptSeconds: number[] = [];
  jest.spyOn(device.realtime, 'emitWithAck').mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    return { error: { code: 'rate_limited', retryable: true } };
  });

  await device.sendText(conversationId, 'hello');
  await jest.advanceTimersByTimeAsync(182_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a message fails after 24 hours without a connection', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user);
  device.goOffline();
  jest.useFakeTimers();
  await device.sendText(conversationId, 'hello');

  await jest.advanceTimersByTimeAsync(24 * HOUR_MS - 1);
  const entriesBeforeExpiry = device.listOutboxEntries();
  await jest.advanceTimersByTimeAsync(1);

  expect(entriesBeforeExpiry).toMatchObject([{ errorCode: null }]);
  expect(device.listOutboxEntries()).toMatchObject([{ errorCode: 'send_expired' }]);
});

test('a message that expired while the app was closed is sent only after Retry', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user);
  device.goOffline();
  const id = await device.sendText(conversationId, 'hello');
  moveDeviceClock(25 * HOUR_MS);
  await device.restart();
  await device.goOnline();
  const bodiesBeforeRetry = await fetchAllBodies(user, conversationId);

  await device.engine.outbox.retryMessage(id);
  await device.waitForEmptyOutbox();

  expect(bodiesBeforeRetry).toEqual([]);
  expect(await fetchAllBodies(user, conversationId)).toEqual(['hello']);
});

test('a sender whose clock is 7 minutes fast gets the server order and the server time', async () => {
  const { user, peer, conversationId } = await createChat();
  moveDeviceClock(7 * 60_000);
  const device = await startDevice(user);

  await device.sendText(conversationId, 'question');
  await device.waitForEmptyOutbox();
  await sendTexts(peer, conversationId, ['answer']);
  await waitUntil(() => device.listMessages(conversationId).length === 2);

  expect(device.listBodies(conversationId)).toEqual(['question', 'answer']);
  expect(Math.round((Date.now() - device.engine.getServerTime()) / 60_000)).toBe(7);
});

test('the server time is still known after an offline restart', async () => {
  const { user } = await createChat();
  moveDeviceClock(7 * 60_000);
  const device = await startDevice(user);
  await device.engine.synchronizer.syncAll();

  device.goOffline();
  await device.restart();

  expect(Math.round((Date.now() - device.engine.getServerTime()) / 60_000)).toBe(7);
});

test('a message that cannot be stored on the phone is rejected and never sent', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user);

  device.storage.isFailing = true;
  await expect(device.sendText(conversationId, 'rejected')).rejects.toMatchObject({
    code: 'storage_failed',
  });
  device.storage.isFailing = false;
  await device.sendText(conversationId, 'accepted');
  await device.waitForEmptyOutbox();

  expect(await fetchAllBodies(user, conversationId)).toEqual(['accepted']);
});

test('storage that fails while messages are delivered duplicates none after a restart', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user);
  device.goOffline();
  await device.sendText(conversationId, 'first');
  await device.sendText(conversationId, 'second');
  device.storage.isFailing = true;
  device.cacheStorage.isFailing = true;
  await device.goOnline();
  await device.waitForEmptyOutbox();

  await device.restart();
  await device.goOnline();
  await device.waitForEmptyOutbox();

  expect(await fetchAllBodies(user, conversationId)).toEqual(['first', 'second']);
  expect(device.listBodies(conversationId)).toEqual(['first', 'second']);
});

test('a start that cannot read the chat cache leaves no timer that changes the outbox', async () => {
  const { user, conversationId } = await createChat();
  const device = await startDevice(user);
  device.goOffline();
  await device.sendText(conversationId, 'unsent');
  await device.stop();
  jest.spyOn(device.cacheStorage, 'listKeys').mockRejectedValue(new Error('disk I/O error'));
  jest.useFakeTimers();

  await expect(device.start()).rejects.toThrow('disk I/O error');
  await jest.advanceTimersByTimeAsync(25 * HOUR_MS);

  expect(device.storage.getContents()).not.toContain('send_expired');
});
