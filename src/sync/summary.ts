// The rules that keep a conversation's row in the chats list current between two fetches.
import { MAX_UNREAD_COUNT } from '@/constants/limits.generated';
import type { Conversation, Participant } from '@/services/conversations';
import type { Message } from '@/services/messages';
import type { Schemas } from '@/types/api';

import { isTombstone } from './thread';

type SeenEvent = Schemas['SeenEvent'];

// No sync state has this fingerprint, so the mark holds across a restart until a fetch succeeds.
const STALE_FINGERPRINT = '';

function markAsStale(conversation: Conversation): Conversation {
  return { ...conversation, fingerprint: STALE_FINGERPRINT };
}

export function isStale(conversation: Conversation): boolean {
  return conversation.fingerprint === STALE_FINGERPRINT;
}

function isNewMessage(message: Message): boolean {
  return message.changeSequence === message.sequenceNumber;
}

function isUnread(conversation: Conversation, message: Message, userId: string): boolean {
  return (
    message.sequenceNumber > conversation.lastReadSequence &&
    message.senderId !== userId &&
    message.kind !== 'system' &&
    !message.isCollapsed
  );
}

function updateLastMessage(conversation: Conversation, message: Message): Conversation {
  const { lastMessage } = conversation;
  if (message.id === lastMessage?.id) {
    const isNewer = message.changeSequence > lastMessage.changeSequence;
    return isNewer ? { ...conversation, lastMessage: message } : conversation;
  }
  if (message.sequenceNumber < (lastMessage?.sequenceNumber ?? 0)) return conversation;
  return { ...conversation, lastMessage: message, lastMessageAt: message.createdAt };
}

export function applyMessageToSummary(
  conversation: Conversation,
  message: Message,
  userId: string,
): Conversation {
  if (message.changeSequence <= conversation.changeSequence) return conversation;
  const updatedConversation = updateLastMessage(conversation, message);
  const isGap = message.changeSequence > conversation.changeSequence + 1;
  if (isGap) return markAsStale(updatedConversation);

  const addedCount = isNewMessage(message) && isUnread(conversation, message, userId) ? 1 : 0;
  const summary = {
    ...updatedConversation,
    changeSequence: message.changeSequence,
    unreadCount: Math.min(conversation.unreadCount + addedCount, MAX_UNREAD_COUNT),
  };
  // Only the server knows the count after a deletion, and the names in a system line.
  return isTombstone(message) || message.kind === 'system' ? markAsStale(summary) : summary;
}

/** Moves the user's own read position. The count is known only if nothing remains unread. */
export function advanceReadPosition(
  conversation: Conversation,
  sequenceNumber: number,
  messageId: string | null,
): Conversation {
  if (sequenceNumber <= conversation.lastReadSequence) return conversation;
  const summary = {
    ...conversation,
    lastReadSequence: sequenceNumber,
    lastReadMessageId: messageId,
  };
  const hasReadAll = sequenceNumber >= (conversation.lastMessage?.sequenceNumber ?? 0);
  return hasReadAll ? { ...summary, unreadCount: 0 } : markAsStale(summary);
}

export function advanceOthersReadPosition(
  conversation: Conversation,
  sequenceNumber: number,
  seenAt: string | null,
): Conversation {
  if (sequenceNumber <= conversation.othersReadSequence) return conversation;
  return { ...conversation, othersReadSequence: sequenceNumber, othersReadAt: seenAt };
}

export function advanceParticipant(participants: Participant[], event: SeenEvent): Participant[] {
  return participants.map((participant) =>
    participant.user.id === event.userId && event.sequenceNumber > participant.lastReadSequence
      ? { ...participant, lastReadSequence: event.sequenceNumber, lastReadAt: event.seenAt }
      : participant,
  );
}

/** Returns `fetched`, with the read position that this device may not have reported yet. */
export function mergeSummary(cached: Conversation | undefined, fetched: Conversation) {
  if (!cached) return fetched;
  return advanceReadPosition(fetched, cached.lastReadSequence, cached.lastReadMessageId);
}

export function isMuted({ muted, mutedUntil }: Conversation, serverTime: number): boolean {
  return muted && (mutedUntil === null || Date.parse(mutedUntil) > serverTime);
}
