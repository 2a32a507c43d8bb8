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
import { createGroup, createUser, type TestUser } from '@test/factories';

import type { Message } from '@/services/messages';

import { isPinned } from './thread';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20_270_110);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 8);
const INITIAL_MESSAGE_COUNT = 70;

interface Chat {
  conversationId: string;
  /** In a group, its owner. */
  peer: TestUser;
  /** In a group, the member whom the device's user blocks and unblocks. */
  thirdMember?: TestUser;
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

type Steps = Record<string, (context: StepContext) => unknown>;

// An action may fail, as it does for a user who is offline or has been removed from a group.
const ignoreFailure = (action: Promise<unknown>) => action.catch(() => undefined);

const COMMON_STEPS: Steps = {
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
    ignoreFailure(device.user.api.delete(`/messages/${target.id}?scope=me`)),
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
};

const GROUP_STEPS: Steps = {
  peerRemovesUser: ({ device, chat }) =>
    ignoreFailure(
      chat.peer.api.delete(`/conversations/${chat.conversationId}/members/${device.user.id}`),
    ),
  peerAddsUser: ({ device, chat }) =>
    chat.peer.api.post(`/conversations/${chat.conversationId}/members`, {
      userIds: [device.user.id],
    }),
  thirdMemberSends: ({ chat, choice }) =>
    sendTexts(chat.thirdMember!, chat.conversationId, [`third member ${choice}`]),
  thirdMemberReacts: ({ chat, target }) =>
    chat.thirdMember!.api.put(`/messages/${target.id}/reaction`, { emoji: '🔥' }),
  otherDeviceBlocks: ({ device, chat }) => device.user.api.put(`/blocks/${chat.thirdMember!.id}`),
  otherDeviceUnblocks: ({ device, chat }) =>
    device.user.api.delete(`/blocks/${chat.thirdMember!.id}`),
};

/** A step name that `stepNames` repeats is chosen more often. */
function createScenarioArbitrary(stepNames: string[]) {
  const stepArbitrary = fc.record({
    name: fc.constantFrom(...stepNames, 'send', 'send', 'receive', 'receive', 'connect'),
    chatIndex: fc.constantFrom(0, 0, 0, 1),
    // Counted from the newest message. Small values make changes collide on one message.
    targetOffset: fc.oneof(fc.nat(2), fc.nat(2), fc.nat(INITIAL_MESSAGE_COUNT)),
    choice: fc.nat(1000),
  });
  return fc.noBias(
    fc.record({
      steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
      faults: fc.array(
        fc.constantFrom<Fault>('none', 'none', 'none', 'drop', 'duplicate', 'delay'),
        {
          minLength: 30,
        },
      ),
      responseDelaysMs: fc.array(fc.constantFrom(0, 0, 20, 80), { minLength: 10 }),
      shouldPrefetch: fc.boolean(),
    }),
  );
}

function createCycle<Value>(values: Value[]): () => Value {
  let index = 0;
  return () => values[index++ % values.length]!;
}

async function fillChat(
  chat: Pick<Chat, 'conversationId' | 'peer' | 'thirdMember'>,
): Promise<Chat> {
  const bodies = createBodies(INITIAL_MESSAGE_COUNT);
  const peerMessages = await sendTexts(chat.peer, chat.conversationId, bodies);
  return { ...chat, peerMessages, queuedIds: [] };
}

async function createDirectChats() {
  const { user, ...firstChat } = await createChat();
  return { user, chats: [await fillChat(firstChat), await fillChat(await addPeer(user))] };
}

async function createGroupChat() {
  const [user, peer, thirdMember] = await Promise.all([createUser(), createUser(), createUser()]);
  const conversationId = await createGroup(peer, [user, thirdMember]);
  return { user, chats: [await fillChat({ conversationId, peer, thirdMember })] };
}

async function removeFaults(device: Device) {
  device.realtime.chooseFault = () => 'none';
  await device.connect();
  device.realtime.releaseDelayedPackets();
  await waitUntil(() => {
    device.engine.outbox.flush();
    return device.listOutboxEntries().every(({ errorCode }) => errorCode);
  });
  device.store.setState({ activeConversationId: null });
  await device.engine.synchronizer.syncAll();
}

async function expectConvergence(device: Device, { conversationId }: Chat) {
  const { data: detail } = await device.user.api.get(`/conversations/${conversationId}`);
  const { participants: _participants, lastMessageUsers: _users, ...expectedSummary } = detail;
  const expectedMessages = await fetchAllMessages(device.user, conversationId);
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

/** Reads the history as the peer, who sees the messages from before a removal too. */
async function fetchSentIds(device: Device, { peer, conversationId }: Chat): Promise<string[]> {
  const messages = await fetchAllMessages(peer, conversationId);
  return messages.filter(({ senderId }) => senderId === device.user.id).map(({ id }) => id);
}

interface ScenarioOptions {
  createChats: () => Promise<{ user: TestUser; chats: Chat[] }>;
  stepNames: string[];
  expectDelivery: (device: Device, chat: Chat) => Promise<void>;
}

/** Runs seeded scenarios. After each, the device must equal a fresh fetch. */
async function runScenarios({ createChats, stepNames, expectDelivery }: ScenarioOptions) {
  const steps = { ...COMMON_STEPS, ...GROUP_STEPS };
  const property = fc.asyncProperty(createScenarioArbitrary(stepNames), async (scenario) => {
    const { user, chats } = await createChats();
    const device = await startDevice(user, { shouldPrefetch: scenario.shouldPrefetch });
    device.realtime.chooseFault = createCycle(scenario.faults);
    const getResponseDelayMs = createCycle(scenario.responseDelaysMs);
    device.http.interceptors.response.use(
      (response) => new Promise((resolve) => setTimeout(resolve, getResponseDelayMs(), response)),
    );

    for (const { name, chatIndex, targetOffset, choice } of scenario.steps) {
      const chat = chats[chatIndex % chats.length]!;
      const target = chat.peerMessages.at(-1 - (targetOffset % chat.peerMessages.length))!;
      await steps[name]!({ device, chat, target, choice });
    }
    await removeFaults(device);

    for (const chat of chats) {
      await expectDelivery(device, chat);
      await expectConvergence(device, chat);
    }
  });

  await fc.assert(property.afterEach(stopDevices), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
}

jest.setTimeout(900_000);

test('direct chats converge after any faults and restarts, with each message stored once and in order', () =>
  runScenarios({
    createChats: createDirectChats,
    stepNames: Object.keys(COMMON_STEPS),
    async expectDelivery(device, chat) {
      expect(await fetchSentIds(device, chat)).toEqual(chat.queuedIds);
    },
  }));

test('a group converges after removals, rejoins and blocks, with each message stored or refused', () =>
  runScenarios({
    createChats: createGroupChat,
    stepNames: [
      ...Object.keys(COMMON_STEPS),
      ...Object.keys(GROUP_STEPS),
      'peerAddsUser',
      'thirdMemberSends',
    ],
    async expectDelivery(device, chat) {
      const refusedIds = device.listOutboxEntries().map(({ message }) => message.id);
      const sentIds = await fetchSentIds(device, chat);
      expect(new Set([...sentIds, ...refusedIds])).toEqual(new Set(chat.queuedIds));
    },
  }));
