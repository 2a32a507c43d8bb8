import type { Conversation, Participant } from '@/services/conversations';
import { HISTORY_PAGE_SIZE } from '@/services/messages';

import type { ChatStore, Draft } from './chatState';
import { PersistedRecord } from './persistedRecord';
import type { ById } from './stateStore';
import type { KeyValueStorage } from './storage';
import { type Thread, trimThread } from './thread';

export const MAX_STORED_CONVERSATION_COUNT = 1000;
export const MAX_STORED_THREAD_LENGTH = 150_000;

/** Halves the thread until its JSON fits in MAX_STORED_THREAD_LENGTH characters. */
function toStoredThread(thread: Thread, messageCount = HISTORY_PAGE_SIZE): Thread {
  const trimmedThread = trimThread(thread, messageCount);
  if (JSON.stringify(trimmedThread).length <= MAX_STORED_THREAD_LENGTH) return trimmedThread;
  if (messageCount > 1) return toStoredThread(trimmedThread, Math.floor(messageCount / 2));
  return { ...trimmedThread, references: {}, arePinsLoaded: false };
}

function selectRecentConversations(conversations: ById<Conversation>): ById<Conversation> {
  const entries = Object.entries(conversations);
  if (entries.length <= MAX_STORED_CONVERSATION_COUNT) return conversations;
  entries.sort(([, first], [, second]) => second.lastMessageAt.localeCompare(first.lastMessageAt));
  return Object.fromEntries(entries.slice(0, MAX_STORED_CONVERSATION_COUNT));
}

/**
 * Restores the cache and the drafts, and stores each later change. The returned function stops
 * that. A summary and a thread each carry their own counter, so either may be written first.
 */
export async function persistChats(
  store: ChatStore,
  storage: KeyValueStorage,
  cacheStorage: KeyValueStorage,
): Promise<() => Promise<unknown>> {
  const records = {
    conversations: new PersistedRecord<Conversation>(cacheStorage, 'conversation.'),
    threads: new PersistedRecord<Thread>(cacheStorage, 'thread.', (thread) =>
      toStoredThread(thread),
    ),
    participants: new PersistedRecord<Participant[]>(cacheStorage, 'participants.'),
    drafts: new PersistedRecord<Draft>(storage, 'draft.'),
    clock: new PersistedRecord<number>(cacheStorage, 'clock.'),
  };
  const [conversations, threads, participants, drafts, clock] = await Promise.all([
    records.conversations.restoreRecord(),
    records.threads.restoreRecord(),
    records.participants.restoreRecord(),
    records.drafts.restoreRecord(),
    records.clock.restoreRecord(),
  ]);
  const isListLoaded = Object.keys(conversations).length > 0;
  const clockOffsetMs = clock.offsetMs ?? 0;
  store.setState({ conversations, threads, participants, drafts, isListLoaded, clockOffsetMs });

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.conversations !== previous.conversations) {
      records.conversations.setRecord(selectRecentConversations(state.conversations));
    }
    records.threads.setRecord(state.threads);
    records.participants.setRecord(state.participants);
    records.drafts.setRecord(state.drafts);
    if (state.clockOffsetMs !== previous.clockOffsetMs) {
      records.clock.setRecord({ offsetMs: state.clockOffsetMs });
    }
  });
  return () => {
    unsubscribe();
    return Promise.all(Object.values(records).map((record) => record.flush()));
  };
}
