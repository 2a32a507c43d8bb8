import type { Conversation } from '@/services/conversations';
import { HISTORY_PAGE_SIZE, type HistoryPage, type Message } from '@/services/messages';

import { type ById, withEntry } from './stateStore';

/** Consecutive messages, oldest first. Hidden tombstones stay, to outrank a late older copy. */
export interface MessageRange {
  messages: Message[];
  hasOlder: boolean;
}

/** The cached messages of one conversation. Its own range ends at the newest message. */
export interface Thread extends MessageRange {
  /** Every change up to this `changeSequence` has been applied. */
  cursor: number;
  cacheVersion: number;
  /** An older range that a jump opened. The screen shows it until it reaches the newest range. */
  detachedRange: MessageRange | null;
  /** Quoted and pinned messages, wherever they lie. Null: the user may not read that message. */
  references: ById<Message | null>;
  arePinsLoaded: boolean;
  /** The device's time of the last use, which orders evictions. */
  usedAt: number;
}

export function createThread(
  range: MessageRange,
  source: Pick<Conversation, 'changeSequence' | 'cacheVersion'>,
): Thread {
  return {
    ...range,
    cursor: source.changeSequence,
    cacheVersion: source.cacheVersion,
    detachedRange: null,
    references: {},
    arePinsLoaded: false,
    usedAt: Date.now(),
  };
}

/** Returns the thread that needs no request: it holds only the conversation's last message. */
export function createInitialThread(conversation: Conversation): Thread {
  const messages = conversation.lastMessage ? [conversation.lastMessage] : [];
  return createThread({ messages, hasOlder: messages.length > 0 }, conversation);
}

export function convertPageToRange(page: HistoryPage): MessageRange {
  return { messages: [...page.items].reverse(), hasOlder: page.nextCursor !== null };
}

export function getOldestSequence(range: MessageRange): number {
  return range.messages[0]?.sequenceNumber ?? 0;
}

export function getNewestSequence(range: MessageRange): number {
  return range.messages.at(-1)?.sequenceNumber ?? 0;
}

export function isTombstone(message: Message): boolean {
  return message.deletedForAll || message.isHidden;
}

export function isPinned(message: Message | null): message is Message {
  return message !== null && message.pinnedAt !== null && !isTombstone(message);
}

function isNewerCopy(message: Message, cached: Message | null | undefined): boolean {
  return !cached || message.changeSequence > cached.changeSequence;
}

/** Upserts by id; the higher `changeSequence` wins. */
export function mergeMessages(cached: Message[], incoming: Message[]): Message[] {
  const messagesById = new Map(cached.map((message) => [message.id, message]));
  const changes = incoming.filter((message) => isNewerCopy(message, messagesById.get(message.id)));
  if (changes.length === 0) return cached;
  changes.forEach((message) => messagesById.set(message.id, message));
  return [...messagesById.values()].sort(
    (first, second) => first.sequenceNumber - second.sequenceNumber,
  );
}

export function findMessage(thread: Thread, id: string): Message | null | undefined {
  const hasId = (message: Message) => message.id === id;
  return (
    thread.messages.find(hasId) ??
    thread.detachedRange?.messages.find(hasId) ??
    thread.references[id]
  );
}

export function addReferences(thread: Thread, messages: Message[]): Thread {
  const references = messages.reduce(
    (record, message) =>
      isNewerCopy(message, record[message.id]) ? withEntry(record, message.id, message) : record,
    thread.references,
  );
  return references === thread.references ? thread : { ...thread, references };
}

function updateRange<Range extends MessageRange>(
  range: Range,
  changes: Message[],
  lastSequence: number,
): Range {
  const firstSequence = range.hasOlder ? getOldestSequence(range) : 0;
  const messages = mergeMessages(
    range.messages,
    changes.filter(
      ({ sequenceNumber }) => sequenceNumber >= firstSequence && sequenceNumber <= lastSequence,
    ),
  );
  return messages === range.messages ? range : { ...range, messages };
}

/** Updates every cached copy of `changes`, and ignores the messages outside the cached ranges. */
export function applyChanges(thread: Thread, changes: Message[]): Thread {
  const { cursor, detachedRange, references } = thread;
  const newChanges = changes.filter(({ changeSequence }) => changeSequence > cursor);
  const referencedChanges = changes.filter(
    (message) => message.id in references || (isPinned(message) && message.changeSequence > cursor),
  );
  const updatedThread = addReferences(updateRange(thread, newChanges, Infinity), referencedChanges);
  if (!detachedRange) return updatedThread;
  return {
    ...updatedThread,
    detachedRange: updateRange(detachedRange, newChanges, getNewestSequence(detachedRange)),
  };
}

/** Applies one event. The cursor advances only over consecutive values. */
export function applyEvent(thread: Thread, message: Message): Thread {
  const updatedThread = applyChanges(thread, [message]);
  if (message.changeSequence !== thread.cursor + 1) return updatedThread;
  return { ...updatedThread, cursor: message.changeSequence, usedAt: Date.now() };
}

/** Keeps the newest `messageCount` messages, the messages that they quote and the pinned ones. */
export function trimThread(thread: Thread, messageCount = HISTORY_PAGE_SIZE): Thread {
  const messages = thread.messages.slice(-messageCount);
  const pinnedEntries = Object.entries(thread.references).filter(([, copy]) => isPinned(copy));
  const quotedEntries = messages.flatMap(({ replyToId }) => {
    const quote = replyToId ? findMessage(thread, replyToId) : undefined;
    const isKeptInRange = quote && messages.includes(quote);
    return quote === undefined || isKeptInRange ? [] : [[replyToId, quote]];
  });
  return {
    ...thread,
    messages,
    hasOlder: thread.hasOlder || messages.length < thread.messages.length,
    detachedRange: null,
    references: Object.fromEntries([...pinnedEntries, ...quotedEntries]),
  };
}
