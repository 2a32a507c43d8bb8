import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Conversation } from '@/services/conversations';
import type { ChatState } from '@/sync/chatState';

import { useChatState } from './useChatState';

/** Pinned chats come first, then the others by last activity. An unsent message is activity. */
function sortConversations({ conversations, outbox }: ChatState): Conversation[] {
  return Object.values(conversations)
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

/** The store changes on each keystroke of a draft, which must not sort the chats again. */
function createSortingSelector(): (state: ChatState) => Conversation[] {
  let sortedState: ChatState | undefined;
  let sortedConversations: Conversation[] = [];
  return (state) => {
    if (state.conversations !== sortedState?.conversations || state.outbox !== sortedState.outbox) {
      sortedState = state;
      sortedConversations = sortConversations(state);
    }
    return sortedConversations;
  };
}

/** Every conversation, archived ones too, in the order of the chats list. */
export function useSortedConversations(): Conversation[] {
  const [selectSorted] = useState(createSortingSelector);
  return useChatState(selectSorted);
}

interface ChatList extends LoadState {
  activeIds: string[];
  archivedIds: string[];
}

export function useChatList(): ChatList {
  const { store, synchronizer } = useAccountScope().chats;
  const isListLoaded = useChatState((state) => state.isListLoaded);
  const loadError = useChatState((state) => state.listError);
  const [selectSorted] = useState(createSortingSelector);
  const selectIds = (isArchived: boolean) => (state: ChatState) =>
    selectSorted(state)
      .filter((conversation) => conversation.isArchived === isArchived)
      .map(({ id }) => id);
  // The list re-renders only when the order changes. Each row subscribes to its own chat.
  const activeIds = useChatState(useShallow(selectIds(false)));
  const archivedIds = useChatState(useShallow(selectIds(true)));

  function reload() {
    store.setState({ listError: null });
    void synchronizer.syncAll();
  }

  const pendingStatus = loadError ? 'error' : 'loading';
  return {
    activeIds,
    archivedIds,
    loadStatus: isListLoaded ? 'ready' : pendingStatus,
    loadError,
    reload,
  };
}
