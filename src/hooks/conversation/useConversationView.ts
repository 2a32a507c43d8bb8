import type { LegendListRef } from '@legendapp/list/react-native';
import { createContext, type RefObject, useContext } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useChatState } from '@/hooks/chats/useChatState';
import type { Conversation } from '@/services/conversations';
import type { ConversationViewState, ConversationViewStore } from '@/store/conversationView';

/** What the parts of one conversation screen share. Its identity never changes. */
export interface ConversationView {
  conversationId: string;
  isGroup: boolean;
  viewStore: ConversationViewStore;
  listRef: RefObject<LegendListRef | null>;
  inputRef: RefObject<TextInput | null>;
}

export const ConversationViewContext = createContext<ConversationView | null>(null);

export function useConversationView(): ConversationView {
  const view = useContext(ConversationViewContext);
  if (!view) throw new Error('useConversationView must be called inside ConversationScreen');
  return view;
}

export function useViewState<Selection>(
  selector: (state: ConversationViewState) => Selection,
): Selection {
  return useStore(useConversationView().viewStore, selector);
}

/** Selects from the open conversation, so that a row re-renders only when its selection changes. */
export function useConversationField<Selection>(
  selector: (conversation: Conversation) => Selection,
): Selection | undefined {
  const { conversationId } = useConversationView();
  return useChatState((state) => {
    const conversation = state.conversations[conversationId];
    return conversation && selector(conversation);
  });
}
