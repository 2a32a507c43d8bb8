import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import type { Message } from '@/services/messages';
import { findMessage, isPinned } from '@/sync/thread';

import { useChatState } from './useChatState';

interface DisplayedMessages {
  /** Oldest first. A message keeps its identity until it changes. */
  messages: Message[];
  hasOlder: boolean;
  /** True after a jump to an old message, until paging reaches the newest ones. */
  hasNewer: boolean;
}

export function useMessages(conversationId: string): DisplayedMessages {
  const { cachedMessages, hasOlder, hasNewer } = useChatState(
    useShallow((state) => {
      const thread = state.threads[conversationId];
      const range = thread?.detachedRange ?? thread;
      return {
        cachedMessages: range?.messages,
        hasOlder: range?.hasOlder ?? false,
        hasNewer: range !== thread,
      };
    }),
  );
  const messages = useMemo(
    () => cachedMessages?.filter(({ isHidden }) => !isHidden) ?? [],
    [cachedMessages],
  );
  return { messages, hasOlder, hasNewer };
}

/**
 * Returns a quoted message, and fetches it if it is not cached. The result is undefined until then,
 * null if the user may not read the message or has hidden it, and a tombstone after a deletion.
 */
export function useQuotedMessage(
  conversationId: string,
  messageId: string | null | undefined,
): Message | null | undefined {
  const { history } = useAccountScope().chats;
  const isConnected = useConnection((state) => state.realtimeStatus === 'connected');
  const hasThread = useChatState((state) => conversationId in state.threads);
  const message = useChatState((state) => {
    const thread = state.threads[conversationId];
    return thread && messageId ? findMessage(thread, messageId) : undefined;
  });

  const shouldFetch = message === undefined && hasThread && isConnected;
  useEffect(() => {
    if (!shouldFetch || !messageId) return;
    // After a failure the quote keeps its placeholder, and the next connection tries again.
    history.loadReference(conversationId, messageId).catch(() => undefined);
  }, [history, conversationId, messageId, shouldFetch]);

  return message?.isHidden ? null : message;
}

/** The most recently pinned message comes first. */
export function usePinnedMessages(conversationId: string): Message[] {
  return useChatState(
    useShallow((state) =>
      Object.values(state.threads[conversationId]?.references ?? {})
        .filter(isPinned)
        .sort((first, second) => Date.parse(second.pinnedAt!) - Date.parse(first.pinnedAt!)),
    ),
  );
}
