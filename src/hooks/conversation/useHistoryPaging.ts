import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';

import { useConversationView } from './useConversationView';

export interface HistoryPaging {
  loadPage: () => void;
  isLoading: boolean;
  hasFailed: boolean;
}

/** Loads the page before or after the displayed messages. A failed load repeats on reconnection. */
export function useHistoryPaging(direction: 'older' | 'newer'): HistoryPaging {
  const { chats, realtime } = useAccountScope();
  const { conversationId } = useConversationView();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () =>
      direction === 'older'
        ? chats.history.loadOlderMessages(conversationId)
        : chats.history.loadNewerMessages(conversationId),
    meta: { isErrorInline: true },
  });

  useEffect(() => {
    if (!isError) return;
    return realtime.subscribeToStatus((status) => {
      if (status === 'connected') mutate();
    });
  }, [realtime, isError, mutate]);

  return { loadPage: () => mutate(), isLoading: isPending, hasFailed: isError };
}
