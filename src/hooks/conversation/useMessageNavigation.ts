import { useMemo } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';
import { showErrorToast } from '@/store/toast';
import { UNREAD_MARKER_KEY } from '@/utils/conversationRows';

import { useConversationView } from './useConversationView';

export const CENTER_VIEW_POSITION = 0.5;

interface MessageNavigation {
  /** Scrolls to a message and highlights it. An old one is fetched first; a failure is a toast. */
  jumpToMessage: (messageId: string) => Promise<void>;
  /** Fetches the messages that follow `lastReadSequence`, and opens the list at their marker. */
  jumpToFirstUnread: (lastReadSequence: number) => Promise<void>;
  scrollToNewest: () => void;
}

export function useMessageNavigation(): MessageNavigation {
  const { history, cache } = useAccountScope().chats;
  const { conversationId, viewStore, listRef } = useConversationView();

  return useMemo(() => {
    // Scrolling across rows that were never measured misses its target; rebuilding does not.
    function openListAt(key: string | null): void {
      viewStore.setState(({ anchor }) => ({ anchor: { key, generation: anchor.generation + 1 } }));
    }

    function isRowRendered(key: string): boolean {
      const list = listRef.current?.getState();
      const index = list?.indexByKey(key) ?? -1;
      return (
        list !== undefined && index >= Math.max(list.startBuffered, 0) && index <= list.endBuffered
      );
    }

    function isEndRendered(): boolean {
      const list = listRef.current?.getState();
      return list !== undefined && list.endBuffered >= list.data.length - 1;
    }

    return {
      async jumpToMessage(messageId) {
        viewStore.setState({ hasNavigated: true });
        if (isRowRendered(messageId)) {
          void listRef.current?.scrollToKey({ key: messageId, viewPosition: CENTER_VIEW_POSITION });
        } else {
          try {
            await history.showMessage(conversationId, messageId);
          } catch (error) {
            return showErrorToast(error);
          }
          openListAt(messageId);
        }
        viewStore.setState({ highlight: { messageId } });
      },

      jumpToFirstUnread(lastReadSequence) {
        const shouldShow = () => !viewStore.getState().hasNavigated;
        return history.showMessagesAfter(conversationId, lastReadSequence, shouldShow).then(
          () => {
            if (!shouldShow()) return;
            // The newer rows that the list displayed during the fetch do not count as viewed.
            viewStore.setState({ viewedSequence: lastReadSequence });
            openListAt(UNREAD_MARKER_KEY);
          },
          // The list already shows the oldest unread message that the cache has.
          () => undefined,
        );
      },

      scrollToNewest() {
        viewStore.setState({ hasNavigated: true });
        if (cache.getThread(conversationId)?.detachedRange) {
          history.showNewestMessages(conversationId);
          openListAt(null);
        } else if (viewStore.getState().isAtEnd || isEndRendered()) {
          void listRef.current?.scrollToEnd({ animated: true });
        } else {
          openListAt(null);
        }
      },
    };
  }, [history, cache, conversationId, viewStore, listRef]);
}
