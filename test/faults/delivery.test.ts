// Each test breaks a real process or connection while the app's outbox is sending. Nothing but
// the outbox's own retries and the server's own recovery completes the delivery.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, startServerProcess } from '../../e2e/harness/apiServer';
import { createBodies, createChat, fetchAllBodies, sendTexts } from '../chat/conversations';
import { type Device, startDevice, stopDevices, waitUntil } from '../chat/device';
import { startProxy } from './proxy';
import { type PrivateService, startPrivatePostgres, startPrivateRedis } from './services';

const BODIES = createBodies(60);
const MESSAGE_LIMIT_PER_MINUTE = 1200;

jest.setTimeout(300_000);

let postgres: PrivateService;
let mediaDirectory: string;
const cleanups: (() => unknown)[] = [];

beforeAll(async () => {
  postgres = await startPrivatePostgres();
  mediaDirectory = mkdtempSync(path.join(tmpdir(), 'kinloop-media-'));
});

afterEach(async () => {
  await stopDevices();
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

afterAll(async () => {
  await postgres.remove();
  rmSync(mediaDirectory, { recursive: true, force: true });
});

async function startServer(environment: Record<string, string> = {}, port?: number) {
  port ??= await findFreePort();
  const options = { port, databaseUrl: postgres.url, mediaDirectory, environment };
  const server = await startServerProcess(options);
  cleanups.push(server.kill);
  return { ...server, port };
}

async function startSenderAndRecipient(senderApiUrl: string, recipientApiUrl = senderApiUrl) {
  const { user, peer, conversationId } = await createChat(recipientApiUrl);
  await sendTexts(peer, conversationId, ['ready']);
  const sender = await startDevice(user, { apiUrl: senderApiUrl });
  const recipient = await startDevice(peer);
  await sender.openChat(conversationId);
  await recipient.openChat(conversationId);
  return { sender, recipient, conversationId };
}

async function queueMessages(sender: Device, conversationId: string, bodies = BODIES) {
  await Promise.all(bodies.map((body) => sender.sendText(conversationId, body)));
}

/** Runs `causeFault` once `body` is acknowledged, while the next message is in flight. */
function runAfterAcknowledgement(sender: Device, body: string, causeFault: () => Promise<void>) {
  return new Promise<void>((resolve) => {
    const unsubscribe = sender.engine.cache.subscribeToMessages((message) => {
      if (message.body !== body) return;
      unsubscribe();
      resolve(causeFault());
    });
  });
}

/** Returns the codes of the sender's error acknowledgements, as they arrive. */
function recordErrorCodes(sender: Device): string[] {
  const errorCodes: string[] = [];
  const emitWithAck = sender.realtime.emitWithAck.bind(sender.realtime);
  sender.realtime.emitWithAck = async (name, body) => {
    const acknowledgement = await emitWithAck(name, body);
    if (acknowledgement.error) errorCodes.push(acknowledgement.error.code);
    return acknowledgement;
  };
  return errorCodes;
}

async function expectExactDelivery(
  { sender, recipient, conversationId }: Awaited<ReturnType<typeof startSenderAndRecipient>>,
  bodies = BODIES,
) {
  await sender.waitForEmptyOutbox();
  await waitUntil(() => recipient.listMessages(conversationId).length > bodies.length);
  const expectedBodies = ['ready', ...bodies];
  expect(await fetchAllBodies(sender.user, conversationId)).toEqual(expectedBodies);
  expect(sender.listBodies(conversationId)).toEqual(expectedBodies);
  expect(recipient.listBodies(conversationId)).toEqual(expectedBodies);
}

test('killing the server with SIGKILL loses and repeats no message', async () => {
  const server = await startServer();
  const chat = await startSenderAndRecipient(server.url);
  const killed = runAfterAcknowledgement(chat.sender, 'message 20', server.kill);

  await queueMessages(chat.sender, chat.conversationId);
  await killed;
  const unsentCount = chat.sender.listOutboxEntries().length;
  await startServer({}, server.port);

  expect(unsentCount).toBeGreaterThan(0);
  await expectExactDelivery(chat);
});

test('a crash and restart of PostgreSQL loses and repeats no message', async () => {
  const server = await startServer();
  const chat = await startSenderAndRecipient(server.url);
  const errorCodes = recordErrorCodes(chat.sender);
  const crashed = runAfterAcknowledgement(chat.sender, 'message 20', postgres.crash);

  await queueMessages(chat.sender, chat.conversationId);
  await crashed;
  await waitUntil(() => errorCodes.length > 0);
  await postgres.start();

  await expectExactDelivery(chat);
});

test('stopping Redis between two server processes loses and repeats no message', async () => {
  const redis = await startPrivateRedis();
  cleanups.push(redis.remove);
  const environment = { REDIS_URL: redis.url, RATE_LIMITS_ENABLED: 'true' };
  const [first, second] = [await startServer(environment), await startServer(environment)];
  const chat = await startSenderAndRecipient(first.url, second.url);
  const stopped = runAfterAcknowledgement(chat.sender, 'message 20', redis.crash);

  await queueMessages(chat.sender, chat.conversationId);
  await stopped;
  await chat.sender.waitForEmptyOutbox();
  await redis.start();

  await expectExactDelivery(chat);
});

test('a connection that is cut before the acknowledgement loses and repeats no message', async () => {
  const server = await startServer();
  const uncutBodies = new Set(['message 1', 'message 30', 'message 60']);
  const proxy = await startProxy(server.url, (chunk) => {
    const acknowledgedBody = /43\d+\[\{"message".*?"body": ?"(.*?)"/.exec(chunk)?.[1];
    return acknowledgedBody !== undefined && uncutBodies.delete(acknowledgedBody);
  });
  cleanups.push(proxy.stop);
  const chat = await startSenderAndRecipient(proxy.url, server.url);

  await queueMessages(chat.sender, chat.conversationId);

  await expectExactDelivery(chat);
  expect(uncutBodies.size).toBe(0);
});

test('a long outbox is delivered despite the rate limit', async () => {
  const server = await startServer({ RATE_LIMITS_ENABLED: 'true' });
  const chat = await startSenderAndRecipient(server.url);
  const errorCodes = recordErrorCodes(chat.sender);
  const bodies = createBodies(MESSAGE_LIMIT_PER_MINUTE + 50);
  // One burst uses most of the allowance, so that the limit applies however slow the machine is.
  await sendTexts(chat.sender.user, chat.conversationId, bodies.slice(0, -60));

  await queueMessages(chat.sender, chat.conversationId, bodies.slice(-60));

  await expectExactDelivery(chat, bodies);
  expect(new Set(errorCodes)).toEqual(new Set(['rate_limited']));
});
