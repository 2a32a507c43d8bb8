import { createRef, type ReactNode, useState } from 'react';

import {
  type ConversationView,
  ConversationViewContext,
} from '@/hooks/conversation/useConversationView';
import type { Conversation } from '@/services/conversations';
import { createConversationViewStore } from '@/store/conversationView';
import { type ReadPosition, UNREAD_MARKER_KEY } from '@/utils/conversationRows';

interface ConversationViewProviderProps {
  conversation: Conversation;
  readPosition: ReadPosition;
  children: ReactNode;
}

export function ConversationViewProvider({
  conversation,
  readPosition: { unreadCount, lastReadSequence },
  children,
}: ConversationViewProviderProps) {
  const [view] = useState<ConversationView>(() => ({
    conversationId: conversation.id,
    isGroup: conversation.type === 'group',
    viewStore: createConversationViewStore(
      unreadCount > 0 ? UNREAD_MARKER_KEY : null,
      lastReadSequence,
    ),
    listRef: createRef(),
    inputRef: createRef(),
  }));
  return <ConversationViewContext value={view}>{children}</ConversationViewContext>;
}
