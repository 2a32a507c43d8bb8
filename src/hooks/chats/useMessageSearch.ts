import { useEffect } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { type Message, searchMessages } from '@/services/messages';
import { isTombstone } from '@/sync/thread';

const MAX_QUERY_LENGTH = 200;

/** Searches every conversation, or only `conversationId`. A deleted message leaves the results. */
export function useMessageSearch(searchText: string, conversationId?: string): PagedQuery<Message> {
  const { http, chats, queryClient } = useAccountScope();
  const query = useDebouncedValue([...searchText.trim()].slice(0, MAX_QUERY_LENGTH).join(''));

  useEffect(
    () =>
      chats.cache.subscribeToMessages((message) => {
        if (!isTombstone(message) && !message.editedAt) return;
        void queryClient.invalidateQueries({ queryKey: ['messageSearch'] });
      }),
    [chats, queryClient],
  );

  return usePagedQuery({
    queryKey: ['messageSearch', query, conversationId],
    fetchPage: (cursor) => searchMessages(http, { query, conversationId, cursor }),
    isEnabled: query !== '',
    isTransient: true,
  });
}
