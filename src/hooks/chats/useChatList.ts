import { useMemo } from 'react';

import type { LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Conversation } from '@/services/conversations';
import type { OutboxEntry } from '@/sync/outboxEntry';
import type { ById } from '@/sync/stateStore';

import { useChatState } from './useChatState';

/** Pinned chats come first, then the others by last activity. An unsent message is activity. */
function sortConversations(conversations: Conversation[], outbox: ById<OutboxEntry[]>) {
  return conversations
    .map((conversation) => {
      const queuedAt = outbox[conversation.id]?.at(-1)?.message.createdAt;
      return {
        conversation,
        pinTime: conversation.pinnedAt ? Date.parse(conversation.pinnedAt) : 0,
        activityTime: Math.max(
          Date.parse(conversation.lastMessageAt),
          queuedAt ? Date.parse(queuedAt) : 0,
        ),
      };
    })
    .sort(
      (first, second) => second.pinTime - first.pinTime || second.activityTime - first.activityTime,
    )
    .map(({ conversation }) => conversation);
}

/** Every conversation, archived ones too, in the order of the chats list. */
export function useSortedConversations(): Conversation[] {
  const conversations = useChatState((state) => state.conversations);
  const outbox = useChatState((state) => state.outbox);
  return useMemo(
    () => sortConversations(Object.values(conversations), outbox),
    [conversations, outbox],
  );
}

interface ChatList extends LoadState {
  activeIds: string[];
  archivedIds: string[];
}

export function useChatList(): ChatList {
  const { store, synchronizer } = useAccountScope().chats;
  const isListLoaded = useChatState((state) => state.isListLoaded);
  const loadError = useChatState((state) => state.listError);
  const conversations = useSortedConversations();
  const ids = useMemo(
    () => ({
      activeIds: conversations.filter((chat) => !chat.isArchived).map(({ id }) => id),
      archivedIds: conversations.filter((chat) => chat.isArchived).map(({ id }) => id),
    }),
    [conversations],
  );

  function reload() {
    store.setState({ listError: null });
    void synchronizer.syncAll();
  }

  const pendingStatus = loadError ? 'error' : 'loading';
  return { ...ids, loadStatus: isListLoaded ? 'ready' : pendingStatus, loadError, reload };
}
