import type { ViewToken } from '@legendapp/list/react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { List } from '@/components/ui/List';
import { useConversationRows } from '@/hooks/conversation/useConversationRows';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';
import { useHistoryPaging } from '@/hooks/conversation/useHistoryPaging';
import { CENTER_VIEW_POSITION } from '@/hooks/conversation/useMessageNavigation';
import { useShouldFollowEnd } from '@/hooks/conversation/useShouldFollowEnd';
import {
  type ConversationRow,
  type ReadPosition,
  UNREAD_MARKER_KEY,
} from '@/utils/conversationRows';

import { EmptyConversation } from './EmptyConversation';
import { HistoryEdge } from './HistoryEdge';
import { DaySeparator, SystemLine, UnreadMarker } from './ListMarkers';
import { MessageRow } from './message/MessageRow';
import { ScrollToNewestButton } from './ScrollToNewestButton';
import { TypingBubble } from './TypingBubble';

const ESTIMATED_ROW_HEIGHT = 56;
// Thresholds are in list heights.
const PAGING_THRESHOLD = 1;
const FOLLOW_END_THRESHOLD = 0.2;
// A day separator or the unread marker moves up when older messages arrive; a message never does.
const POSITION_ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: (row: ConversationRow) => 'message' in row,
};

function renderRow({ item: row }: { item: ConversationRow }) {
  switch (row.type) {
    case 'day':
      return <DaySeparator time={row.time} />;
    case 'unread':
      return <UnreadMarker count={row.count} />;
    case 'system':
      return <SystemLine message={row.message} />;
    case 'message': {
      const { type, key, ...rowData } = row;
      return <MessageRow {...rowData} />;
    }
  }
}

function getInitialScrollProps(rows: ConversationRow[], anchorKey: string | null) {
  const index = rows.findIndex(({ key }) => key === anchorKey);
  if (index < 0) return { initialScrollAtEnd: true };
  const viewPosition = anchorKey === UNREAD_MARKER_KEY ? 0 : CENTER_VIEW_POSITION;
  return { initialScrollIndex: { index, viewPosition, viewPositionFallback: 'start' as const } };
}

interface MessageListProps {
  readPosition: ReadPosition;
  linkedMessageId: string | undefined;
}

export const MessageList = memo(function MessageList(props: MessageListProps) {
  const { rows, hasOlder, hasNewer } = useConversationRows(
    props.readPosition,
    props.linkedMessageId,
  );
  const { listRef, viewStore } = useConversationView();
  const anchor = useViewState((state) => state.anchor);
  const shouldFollowEnd = useShouldFollowEnd(hasNewer);
  const olderPaging = useHistoryPaging('older');
  const newerPaging = useHistoryPaging('newer');

  // The subscription ends with the list that it belongs to.
  function trackEndPosition() {
    const list = listRef.current?.getState();
    if (!list) return;
    viewStore.setState({ isAtEnd: list.isWithinMaintainScrollAtEndThreshold });
    list.listen('isWithinMaintainScrollAtEndThreshold', (isAtEnd) =>
      viewStore.setState({ isAtEnd }),
    );
  }

  function handleViewableRowsChange({ viewableItems }: { viewableItems: ViewToken[] }) {
    const sequences = viewableItems.map(({ item }) => item.message?.sequenceNumber ?? 0);
    viewStore.setState(({ viewedSequence }) => ({
      viewedSequence: Math.max(viewedSequence, ...sequences),
    }));
  }

  if (rows.length === 0 && !hasOlder) return <EmptyConversation />;
  return (
    <>
      <List
        key={anchor.generation}
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'message' ? row.message.kind : row.type)}
        renderItem={renderRow}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        {...getInitialScrollProps(rows, anchor.key)}
        alignItemsAtEnd
        maintainScrollAtEnd={shouldFollowEnd}
        maintainScrollAtEndThreshold={FOLLOW_END_THRESHOLD}
        maintainVisibleContentPosition={POSITION_ANCHORING}
        onStartReached={olderPaging.loadPage}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={hasNewer ? newerPaging.loadPage : undefined}
        onEndReachedThreshold={PAGING_THRESHOLD}
        onLoad={trackEndPosition}
        onViewableItemsChanged={handleViewableRowsChange}
        onScrollBeginDrag={() => viewStore.setState({ isTrayOpen: false })}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasOlder ? <HistoryEdge direction="older" {...olderPaging} /> : null}
        ListFooterComponent={
          hasNewer ? <HistoryEdge direction="newer" {...newerPaging} /> : <TypingBubble />
        }
      />
      <ScrollToNewestButton hasNewer={hasNewer} />
    </>
  );
});

const styles = StyleSheet.create({ content: { paddingTop: 8 } });
