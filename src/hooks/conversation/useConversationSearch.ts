import { useEffect, useState } from 'react';

import { useMessageSearch } from '@/hooks/chats/useMessageSearch';

import { useConversationView, useViewState } from './useConversationView';
import { useMessageNavigation } from './useMessageNavigation';

/** Searches the open conversation, and moves the list to the selected result, newest first. */
export function useConversationSearch() {
  const { conversationId, viewStore } = useConversationView();
  const { jumpToMessage } = useMessageNavigation();
  const query = useViewState(({ searchText }) => searchText?.trim() ?? '');
  const results = useMessageSearch(query, conversationId);

  const [selection, setSelection] = useState({ query, index: 0 });
  const resultCount = results.items.length;
  const index = selection.query === query ? Math.min(selection.index, resultCount - 1) : 0;
  const selectedId = results.items[Math.max(index, 0)]?.id;

  useEffect(() => {
    if (selectedId) void jumpToMessage(selectedId);
    else viewStore.setState({ highlight: null });
  }, [selectedId, jumpToMessage, viewStore]);

  return {
    hasQuery: query !== '',
    results,
    position: index + 1,
    hasOlderResult: index + 1 < resultCount || results.hasNextPage,
    hasNewerResult: index > 0,
    selectOlderResult(): void {
      if (index + 2 >= resultCount) results.loadNextPage();
      setSelection({ query, index: index + 1 });
    },
    selectNewerResult: () => setSelection({ query, index: index - 1 }),
  };
}
