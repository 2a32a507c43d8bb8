import { useStore } from 'zustand';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { Conversation, Participant } from '@/services/conversations';
import type { ChatState, Draft } from '@/sync/chatState';
import type { OutboxEntry } from '@/sync/outboxEntry';
import { isMuted } from '@/sync/summary';

const NO_PARTICIPANTS: Participant[] = [];
const NO_ENTRIES: OutboxEntry[] = [];

/** Re-renders only when the selection changes, so `selector` must return a stable value. */
export function useChatState<Selection>(selector: (state: ChatState) => Selection): Selection {
  return useStore(useAccountScope().chats.store, selector);
}

export function useConversation(conversationId: string): Conversation | undefined {
  return useChatState((state) => state.conversations[conversationId]);
}

/** Current and former members. `useLoadedConversation` fetches them. */
export function useParticipants(conversationId: string): Participant[] {
  return useChatState((state) => state.participants[conversationId] ?? NO_PARTICIPANTS);
}

export function useDraft(conversationId: string): Draft | undefined {
  return useChatState((state) => state.drafts[conversationId]);
}

/** The pending and failed messages, oldest first. */
export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useChatState((state) => state.outbox[conversationId] ?? NO_ENTRIES);
}

/** From 0 to 1 while the message's attachment is uploading. */
export function useUploadProgress(messageId: string): number | undefined {
  return useChatState((state) => state.uploadProgress[messageId]);
}

/** The number of messages that an explicit sign-out would erase. */
export function useUnsentMessageCount(): number {
  return useChatState((state) => Object.values(state.outbox).flat().length);
}

export function useIsMuted(conversationId: string): boolean {
  const { getServerTime } = useAccountScope().chats;
  return useChatState((state) => {
    const conversation = state.conversations[conversationId];
    return conversation !== undefined && isMuted(conversation, getServerTime());
  });
}

/** The unread messages of the chats that are neither muted nor archived. */
export function useTotalUnreadCount(): number {
  const { getServerTime } = useAccountScope().chats;
  return useChatState((state) =>
    Object.values(state.conversations)
      .filter((chat) => chat.unreadCount > 0 && !chat.isArchived && !isMuted(chat, getServerTime()))
      .reduce((total, chat) => total + chat.unreadCount, 0),
  );
}
