import { useEffect, useEffectEvent, useMemo, useRef } from 'react';

import { useOutboxEntries } from '@/hooks/chats/useChatState';
import { useMessages } from '@/hooks/chats/useMessages';
import { useAccountScope } from '@/hooks/useAccountScope';
import {
  buildConversationRows,
  type ConversationRow,
  type ReadPosition,
  UNREAD_MARKER_KEY,
} from '@/utils/conversationRows';

import { useConversationView } from './useConversationView';
import { useMessageNavigation } from './useMessageNavigation';

export interface ConversationRows {
  rows: ConversationRow[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** The list's rows. It opens them at `linkedMessageId` or the first unread, and follows a send. */
export function useConversationRows(
  readPosition: ReadPosition,
  linkedMessageId: string | undefined,
): ConversationRows {
  const { userId } = useAccountScope();
  const { conversationId } = useConversationView();
  const { jumpToMessage, jumpToFirstUnread, scrollToNewest } = useMessageNavigation();
  const { messages, hasOlder, hasNewer } = useMessages(conversationId);
  const entries = useOutboxEntries(conversationId);
  const rows = useMemo(
    () => buildConversationRows({ userId, messages, entries, readPosition, hasNewer }),
    [userId, messages, entries, readPosition, hasNewer],
  );

  const loadFirstUnread = useEffectEvent(() => {
    const { unreadCount, lastReadSequence } = readPosition;
    const startsAfterReadPosition =
      hasOlder && (messages[0]?.sequenceNumber ?? 0) > lastReadSequence;
    const hasMarker = rows.some(({ key }) => key === UNREAD_MARKER_KEY);
    if (unreadCount > 0 && (startsAfterReadPosition || !hasMarker)) {
      void jumpToFirstUnread(lastReadSequence);
    }
  });
  useEffect(() => {
    if (linkedMessageId) void jumpToMessage(linkedMessageId);
    else loadFirstUnread();
  }, [linkedMessageId, jumpToMessage]);

  const newestPosition = entries.at(-1)?.position ?? 0;
  const followedPositionRef = useRef(newestPosition);
  useEffect(() => {
    if (newestPosition <= followedPositionRef.current) return;
    followedPositionRef.current = newestPosition;
    scrollToNewest();
  }, [newestPosition, scrollToNewest]);

  return { rows, hasOlder, hasNewer };
}
