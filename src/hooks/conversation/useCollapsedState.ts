import type { Message } from '@/services/messages';

import { useConversationView, useViewState } from './useConversationView';

/** Whether a blocked user's message is still collapsed, and the function that shows it. */
export function useCollapsedState(message: Message | null | undefined) {
  const { viewStore } = useConversationView();
  const isCollapsed = useViewState(({ revealedMessageIds }) =>
    Boolean(message?.isCollapsed && !revealedMessageIds.includes(message.id)),
  );

  function revealMessage(): void {
    if (!message) return;
    viewStore.setState((state) => ({
      revealedMessageIds: [...state.revealedMessageIds, message.id],
    }));
  }

  return { isCollapsed, revealMessage };
}
