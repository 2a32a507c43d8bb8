import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import type { LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Conversation } from '@/services/conversations';
import { hasFirstPage } from '@/sync/historyLoader';
import type { ReadPosition } from '@/utils/conversationRows';

import { useChatState, useConversation } from './useChatState';

interface LoadedConversation extends LoadState {
  conversation: Conversation | undefined;
}

/**
 * Keeps a conversation, its participants and its messages cached and current while mounted.
 * `loadError` has the code `not_found` if the user may not see the conversation.
 */
export function useLoadedConversation(conversationId: string): LoadedConversation {
  const { cache, synchronizer } = useAccountScope().chats;
  const conversation = useConversation(conversationId);
  const [loadError, setLoadError] = useState<Error | null>(null);

  const syncConversation = useCallback(() => {
    synchronizer.syncConversation(conversationId).then(() => setLoadError(null), setLoadError);
  }, [synchronizer, conversationId]);

  useEffect(() => {
    const releaseThread = cache.retainThread(conversationId);
    syncConversation();
    return releaseThread;
  }, [cache, conversationId, syncConversation]);

  function reload() {
    setLoadError(null);
    syncConversation();
  }

  if (conversation) return { conversation, loadStatus: 'ready', loadError, reload };
  return { conversation, loadStatus: loadError ? 'error' : 'loading', loadError, reload };
}

interface OpenConversation extends LoadedConversation {
  /** The read position before this screen advanced it, which places the first-unread marker. */
  initialReadPosition: ReadPosition | undefined;
}

/** Loads a conversation for its screen, and marks messages as seen while that has the focus. */
export function useOpenConversation(conversationId: string): OpenConversation {
  const { store } = useAccountScope().chats;
  const loaded = useLoadedConversation(conversationId);
  const hasMessages = useChatState((state) => {
    const thread = state.threads[conversationId];
    return thread !== undefined && hasFirstPage(thread);
  });
  // After a failed fetch, the screen shows the few messages that the cache has.
  const isWaitingForMessages = loaded.loadStatus === 'ready' && !hasMessages && !loaded.loadError;
  const loadStatus = isWaitingForMessages ? 'loading' : loaded.loadStatus;

  const [initialConversation, setInitialConversation] = useState(loaded.conversation);
  if (loaded.conversation && initialConversation?.id !== conversationId) {
    setInitialConversation(loaded.conversation);
  }

  const isDisplayed = loadStatus === 'ready';
  useFocusEffect(
    useCallback(() => {
      if (!isDisplayed) return;
      store.setState({ activeConversationId: conversationId });
      return () => {
        if (store.getState().activeConversationId !== conversationId) return;
        store.setState({ activeConversationId: null });
      };
    }, [store, conversationId, isDisplayed]),
  );

  return { ...loaded, loadStatus, initialReadPosition: initialConversation };
}
