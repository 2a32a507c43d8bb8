import type { Message } from '@/services/messages';
import type { OutboxEntry } from '@/sync/outboxEntry';

export const UNREAD_MARKER_KEY = 'unread-marker';
const MAX_GROUP_GAP_MS = 5 * 60 * 1000;

export interface MessageRowData {
  message: Message;
  /** Set while the message is pending or failed. */
  entry: OutboxEntry | null;
  isOwn: boolean;
  /** A group is a run of messages by one sender, each within five minutes of the previous one. */
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  /** True for the user's newest stored message, which carries the "Seen" label. */
  hasSeenLabel: boolean;
}

export type ConversationRow =
  | { type: 'day'; key: string; time: string }
  | { type: 'unread'; key: string; count: number }
  | { type: 'system'; key: string; message: Message }
  | ({ type: 'message'; key: string } & MessageRowData);

export interface ReadPosition {
  lastReadSequence: number;
  unreadCount: number;
  /** `unreadCount` includes no message with a higher `sequenceNumber`. */
  changeSequence: number;
}

interface RowSources {
  userId: string;
  messages: Message[];
  entries: OutboxEntry[];
  readPosition: ReadPosition;
  hasNewer: boolean;
}

export function isUnreadAfter(message: Message, sequence: number, userId: string): boolean {
  return (
    message.sequenceNumber > sequence &&
    message.senderId !== userId &&
    message.kind !== 'system' &&
    !message.isCollapsed &&
    !message.deletedForAll &&
    !message.isHidden
  );
}

function getLocalDayStart(message: Message): number {
  return new Date(message.createdAt).setHours(0, 0, 0, 0);
}

function continuesGroup(previous: Message, message: Message): boolean {
  const gapMs = Math.abs(Date.parse(message.createdAt) - Date.parse(previous.createdAt));
  return previous.senderId === message.senderId && gapMs <= MAX_GROUP_GAP_MS;
}

/** Returns the list's rows, oldest first: the stored messages, then the unsent ones. */
export function buildConversationRows(sources: RowSources): ConversationRow[] {
  const { userId, messages, entries, readPosition, hasNewer } = sources;
  const storedIds = new Set(messages.map(({ id }) => id));
  const unsentEntries = hasNewer ? [] : entries.filter(({ message }) => !storedIds.has(message.id));
  const firstUnread = messages.find(
    (message) =>
      readPosition.unreadCount > 0 && isUnreadAfter(message, readPosition.lastReadSequence, userId),
  );
  const newestOwn = messages
    .filter(({ senderId, kind }) => senderId === userId && kind !== 'system')
    .at(-1);

  const rows: ConversationRow[] = [];
  let currentDayStart = -Infinity;
  for (const { message, entry } of [
    ...messages.map((message) => ({ message, entry: null })),
    ...unsentEntries.map((entry) => ({ message: entry.message, entry })),
  ]) {
    // A message that failed on an earlier day follows today's, and starts no day of its own.
    const dayStart = getLocalDayStart(message);
    if (dayStart > currentDayStart) {
      currentDayStart = dayStart;
      rows.push({ type: 'day', key: `day-${dayStart}`, time: message.createdAt });
    }
    if (message === firstUnread) {
      rows.push({ type: 'unread', key: UNREAD_MARKER_KEY, count: readPosition.unreadCount });
    }
    if (message.kind === 'system') {
      rows.push({ type: 'system', key: message.id, message });
      continue;
    }

    const previousRow = rows.at(-1);
    const isGrouped =
      previousRow?.type === 'message' && continuesGroup(previousRow.message, message);
    if (isGrouped) previousRow.isLastInGroup = false;
    rows.push({
      type: 'message',
      key: message.id,
      message,
      entry,
      isOwn: message.senderId === userId,
      isFirstInGroup: !isGrouped,
      isLastInGroup: true,
      hasSeenLabel: message === newestOwn && !hasNewer && !message.deletedForAll,
    });
  }
  return rows;
}
