import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';

import { useConversationView } from './useConversationView';

export interface HistoryPaging {
  loadPage: () => void;
  hasFailed: boolean;
}

/** Loads the page before or after the displayed messages. A failed load repeats on reconnection. */
export function useHistoryPaging(direction: 'older' | 'newer'): HistoryPaging {
  const { chats, connection } = useAccountScope();
  const { conversationId } = useConversationView();
  const { mutate, isError } = useMutation({
    mutationFn: () =>
      direction === 'older'
        ? chats.history.loadOlderMessages(conversationId)
        : chats.history.loadNewerMessages(conversationId),
    meta: { isErrorInline: true },
  });

  useEffect(() => {
    if (!isError) return;
    return connection.subscribe((state, previous) => {
      if (state.realtimeStatus === 'connected' && previous.realtimeStatus !== 'connected') mutate();
    });
  }, [connection, isError, mutate]);

  return { loadPage: () => mutate(), hasFailed: isError };
}
