import fc from 'fast-check';

import {
  addPeer,
  createBodies,
  createChat,
  fetchAllMessages,
  sendTexts,
} from '@test/chat/conversations';
import { type Device, startDevice, stopDevices, waitUntil } from '@test/chat/device';
import type { Fault } from '@test/chat/faultyRealtime';
import type { TestUser } from '@test/factories';

import type { Message } from '@/services/messages';

import { isPinned } from './thread';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20_270_110);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 8);
const INITIAL_MESSAGE_COUNT = 70;

interface Chat {
  conversationId: string;
  peer: TestUser;
  /** The peer's messages that have not been deleted, which any change may target. */
  peerMessages: Message[];
  queuedIds: string[];
  closeChat?: () => void;
}

interface StepContext {
  device: Device;
  chat: Chat;
  target: Message;
  /** An arbitrary number that varies the step. */
  choice: number;
}

// An action of the device may fail while it is offline, as it does for a user.
const ignoreFailure = (action: Promise<unknown>) => action.catch(() => undefined);

const STEPS = {
  async send({ device, chat, choice }) {
    chat.queuedIds.push(await device.sendText(chat.conversationId, `sent ${choice}`));
  },
  async receive({ chat, choice }) {
    const bodies = createBodies(1 + (choice % 4), `received ${choice}`);
    chat.peerMessages.push(...(await sendTexts(chat.peer, chat.conversationId, bodies)));
  },
  peerEdits: ({ chat, target, choice }) =>
    chat.peer.api.patch(`/messages/${target.id}`, { body: `edit ${choice}` }),
  peerReacts: ({ chat, target, choice }) =>
    choice % 3 === 0
      ? chat.peer.api.delete(`/messages/${target.id}/reaction`)
      : chat.peer.api.put(`/messages/${target.id}/reaction`, { emoji: choice % 2 ? '👍' : '🎉' }),
  peerPins: ({ chat, target }) => chat.peer.api.put(`/messages/${target.id}/pin`),
  peerUnpins: ({ chat, target }) => chat.peer.api.delete(`/messages/${target.id}/pin`),
  async peerDeletes({ chat, target, choice }) {
    chat.peerMessages = chat.peerMessages.filter((message) => message !== target);
    const scope = choice % 3 === 0 ? 'me' : 'everyone';
    await chat.peer.api.delete(`/messages/${target.id}`, { params: { scope } });
  },
  otherDeviceHides: ({ device, target }) =>
    device.user.api.delete(`/messages/${target.id}?scope=me`),
  otherDevicePinsChat: ({ device, chat, choice }) =>
    device.user.api.patch(`/conversations/${chat.conversationId}/settings`, {
      isPinned: choice % 2 === 0,
    }),
  react: ({ device, target }) => ignoreFailure(device.engine.actions.setReaction(target.id, '❤️')),
  hide: ({ device, target }) => ignoreFailure(device.engine.actions.deleteMessage(target.id, 'me')),
  async toggleChat({ device, chat }) {
    const wasOpen = chat.closeChat !== undefined;
    chat.closeChat?.();
    chat.closeChat = wasOpen ? undefined : await device.openChat(chat.conversationId);
  },
  // The next three steps return at once, so that later steps race with their requests.
  loadOlder: ({ device, chat }) =>
    void ignoreFailure(device.engine.history.loadOlderMessages(chat.conversationId)),
  jump: ({ device, chat, target }) =>
    void ignoreFailure(device.engine.history.showMessage(chat.conversationId, target.id)),
  synchronize: ({ device }) => void device.engine.synchronizer.syncAll(),
  releasePackets({ device }) {
    device.realtime.releaseDelayedPackets();
    device.engine.outbox.flush();
  },
  disconnect: ({ device }) => device.goOffline(),
  connect: ({ device }) => device.connect(),
  async restart({ device, choice }) {
    await device.restart({ isKilled: true });
    if (choice % 3 > 0) await device.connect();
  },
} satisfies Record<string, (context: StepContext) => unknown>;

const stepNames = Object.keys(STEPS) as (keyof typeof STEPS)[];
const stepArbitrary = fc.record({
  name: fc.constantFrom(...stepNames, 'send', 'send', 'receive', 'receive', 'connect'),
  chatIndex: fc.constantFrom(0, 0, 0, 1),
  // Counted from the newest message. Small values make changes collide on one message.
  targetOffset: fc.oneof(fc.nat(2), fc.nat(2), fc.nat(INITIAL_MESSAGE_COUNT)),
  choice: fc.nat(1000),
});
const scenarioArbitrary = fc.noBias(
  fc.record({
    steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    faults: fc.array(fc.constantFrom<Fault>('none', 'none', 'none', 'drop', 'duplicate', 'delay'), {
      minLength: 30,
    }),
    responseDelaysMs: fc.array(fc.constantFrom(0, 0, 20, 80), { minLength: 10 }),
    shouldPrefetch: fc.boolean(),
  }),
);

function createCycle<Value>(values: Value[]): () => Value {
  let index = 0;
  return () => values[index++ % values.length]!;
}

async function createChats() {
  const { user, ...firstChat } = await createChat();
  const chats: Chat[] = [];
  for (const { peer, conversationId } of [firstChat, await addPeer(user)]) {
    const peerMessages = await sendTexts(peer, conversationId, createBodies(INITIAL_MESSAGE_COUNT));
    chats.push({ peer, conversationId, peerMessages, queuedIds: [] });
  }
  return { user, chats };
}

async function removeFaults(device: Device) {
  device.realtime.chooseFault = () => 'none';
  await device.connect();
  device.realtime.releaseDelayedPackets();
  await waitUntil(() => {
    device.engine.outbox.flush();
    return device.listOutboxEntries().length === 0;
  });
  device.store.setState({ activeConversationId: null });
  await device.engine.synchronizer.syncAll();
}

async function expectConvergence(device: Device, { conversationId, queuedIds }: Chat) {
  const { data: detail } = await device.user.api.get(`/conversations/${conversationId}`);
  const { participants: _participants, lastMessageUsers: _users, ...expectedSummary } = detail;
  const expectedMessages = await fetchAllMessages(device.user, conversationId);
  const ownMessages = expectedMessages.filter(({ senderId }) => senderId === device.user.id);
  expect(ownMessages.map(({ id }) => id)).toEqual(queuedIds);
  expect(device.getConversation(conversationId)).toMatchObject(expectedSummary);

  const cachedMessages = device.listMessages(conversationId);
  const firstIndex = expectedMessages.length - cachedMessages.length;
  expect(cachedMessages).toEqual(expectedMessages.slice(firstIndex));

  await device.openChat(conversationId);
  device.engine.history.showNewestMessages(conversationId);
  await device.loadWholeHistory(conversationId);
  const pinnedMessages = Object.values(device.getThread(conversationId).references).filter(
    isPinned,
  );
  expect(device.listMessages(conversationId)).toEqual(expectedMessages);
  expect(new Set(pinnedMessages)).toEqual(new Set(expectedMessages.filter(isPinned)));
}

test('after any faults and restarts the device equals a fresh fetch, with each message stored once and in order', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { user, chats } = await createChats();
    const device = await startDevice(user, { shouldPrefetch: scenario.shouldPrefetch });
    device.realtime.chooseFault = createCycle(scenario.faults);
    const getResponseDelayMs = createCycle(scenario.responseDelaysMs);
    device.http.interceptors.response.use(
      (response) => new Promise((resolve) => setTimeout(resolve, getResponseDelayMs(), response)),
    );

    for (const { name, chatIndex, targetOffset, choice } of scenario.steps) {
      const chat = chats[chatIndex]!;
      const target = chat.peerMessages.at(-1 - (targetOffset % chat.peerMessages.length))!;
      await STEPS[name]({ device, chat, target, choice });
    }
    await removeFaults(device);

    for (const chat of chats) await expectConvergence(device, chat);
  });

  await fc.assert(property.afterEach(stopDevices), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}, 900_000);
