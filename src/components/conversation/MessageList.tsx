import { memo } from 'react';

import { useConversationRows } from '@/hooks/conversation/useConversationRows';
import { useViewState } from '@/hooks/conversation/useConversationView';
import type { ReadPosition } from '@/utils/conversationRows';

import { AnchoredList } from './AnchoredList';
import { EmptyConversation } from './EmptyConversation';
import { ScrollToNewestButton } from './ScrollToNewestButton';

interface MessageListProps {
  readPosition: ReadPosition;
  linkedMessageId: string | undefined;
}

export const MessageList = memo(function MessageList(props: MessageListProps) {
  const range = useConversationRows(props.readPosition, props.linkedMessageId);
  const anchor = useViewState((state) => state.anchor);

  if (range.rows.length === 0 && !range.hasOlder) return <EmptyConversation />;
  return (
    <>
      <AnchoredList key={anchor.generation} anchorKey={anchor.key} {...range} />
      <ScrollToNewestButton hasNewer={range.hasNewer} readPosition={props.readPosition} />
    </>
  );
});
