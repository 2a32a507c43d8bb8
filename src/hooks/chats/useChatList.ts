import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Conversation } from '@/services/conversations';
import type { ChatState } from '@/sync/chatState';

import { useChatState } from './useChatState';

/** Pinned chats come first, then the others by last activity. An unsent message is activity. */
function sortConversations(
  conversations: Conversation[],
  outbox: ChatState['outbox'],
): Conversation[] {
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

/**
 * The store changes on each keystroke of a draft, which must not run `selector` again. An equal
 * selection keeps its identity.
 */
function memoizeOrderSelector<Selection>(selector: (state: ChatState) => Selection) {
  let cached: { state: ChatState; selection: Selection } | undefined;
  return (state: ChatState): Selection => {
    if (
      state.conversations !== cached?.state.conversations ||
      state.outbox !== cached.state.outbox
    ) {
      const selection = selector(state);
      cached = {
        state,
        selection: cached && shallow(cached.selection, selection) ? cached.selection : selection,
      };
    }
    return cached.selection;
  };
}

/** Every conversation, archived ones too, in the order of the chats list. */
export function useSortedConversations(): Conversation[] {
  const [selectSorted] = useState(() =>
    memoizeOrderSelector(({ conversations, outbox }) =>
      sortConversations(Object.values(conversations), outbox),
    ),
  );
  return useChatState(selectSorted);
}

/** Re-renders only when the order changes. Each row subscribes to its own chat. */
function useSortedIds(isArchived: boolean): string[] {
  const [selectIds] = useState(() =>
    memoizeOrderSelector(({ conversations, outbox }) => {
      const listed = Object.values(conversations).filter((chat) => chat.isArchived === isArchived);
      return sortConversations(listed, outbox).map(({ id }) => id);
    }),
  );
  return useChatState(selectIds);
}

interface ChatList extends LoadState {
  activeIds: string[];
  archivedIds: string[];
}

export function useChatList(): ChatList {
  const { store, synchronizer } = useAccountScope().chats;
  const isListLoaded = useChatState((state) => state.isListLoaded);
  const loadError = useChatState((state) => state.listError);
  const activeIds = useSortedIds(false);
  const archivedIds = useSortedIds(true);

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
