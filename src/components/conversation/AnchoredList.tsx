import type { ViewToken } from '@legendapp/list/react-native';
import { startTransition, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { List } from '@/components/ui/List';
import type { ConversationRows } from '@/hooks/conversation/useConversationRows';
import { useConversationView } from '@/hooks/conversation/useConversationView';
import { useHistoryPaging } from '@/hooks/conversation/useHistoryPaging';
import { CENTER_VIEW_POSITION } from '@/hooks/conversation/useMessageNavigation';
import { useShouldFollowEnd } from '@/hooks/conversation/useShouldFollowEnd';
import { type ConversationRow, UNREAD_MARKER_KEY } from '@/utils/conversationRows';

import { HISTORY_EDGE_HEIGHT, HistoryEdge } from './HistoryEdge';
import { DaySeparator, SystemLine, UnreadMarker } from './ListMarkers';
import { MessageRow } from './message/MessageRow';
import { TypingBubble } from './TypingBubble';

// A one-line message. With a larger estimate, the list fills its first frame in several renders.
const ESTIMATED_ROW_HEIGHT = 39;
// Points rendered beyond the viewport. The short distance keeps hidden rows out of the first frame.
const INITIAL_DRAW_DISTANCE = 60;
const DRAW_DISTANCE = 250;
// Thresholds are in list heights.
const PAGING_THRESHOLD = 1;
const FOLLOW_END_THRESHOLD = 0.2;
// A day separator or the unread marker moves up when older messages arrive; a message never does.
const POSITION_ANCHORING = {
  data: true,
  size: true,
  shouldRestorePosition: (row: ConversationRow) => 'message' in row,
};

const getRowKey = (row: ConversationRow) => row.key;
const getRowType = (row: ConversationRow) => (row.type === 'message' ? row.message.kind : row.type);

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

interface AnchoredListProps extends ConversationRows {
  anchorKey: string | null;
}

/** The virtualized list. It opens at `anchorKey`, and pages in both directions from there. */
export function AnchoredList({ anchorKey, ...currentRange }: AnchoredListProps) {
  const { listRef, viewStore } = useConversationView();
  // The list finds its first position by index, so its rows stay fixed until it has arrived.
  const [initialRange, setInitialRange] = useState(
    currentRange.rows.length > 0 ? currentRange : null,
  );
  const { rows, hasOlder, hasNewer } = initialRange ?? currentRange;
  const shouldFollowEnd = useShouldFollowEnd(hasNewer);
  const olderPaging = useHistoryPaging('older');
  const newerPaging = useHistoryPaging('newer');

  function handleLoad() {
    // This render can follow the frame that shows the rows.
    startTransition(() => setInitialRange(null));
    const list = listRef.current?.getState();
    if (!list) return;
    viewStore.setState({ isAtEnd: list.isWithinMaintainScrollAtEndThreshold });
    // The subscription ends with the list that it belongs to.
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

  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      itemsAreEqual={shallow}
      renderItem={renderRow}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      estimatedHeaderSize={HISTORY_EDGE_HEIGHT}
      drawDistance={initialRange ? INITIAL_DRAW_DISTANCE : DRAW_DISTANCE}
      {...getInitialScrollProps(rows, anchorKey)}
      alignItemsAtEnd
      maintainScrollAtEnd={shouldFollowEnd}
      maintainScrollAtEndThreshold={FOLLOW_END_THRESHOLD}
      maintainVisibleContentPosition={POSITION_ANCHORING}
      onStartReached={olderPaging.loadPage}
      onStartReachedThreshold={PAGING_THRESHOLD}
      onEndReached={hasNewer ? newerPaging.loadPage : undefined}
      onEndReachedThreshold={PAGING_THRESHOLD}
      onLoad={handleLoad}
      onViewableItemsChanged={handleViewableRowsChange}
      onScrollBeginDrag={() => viewStore.setState({ isTrayOpen: false, hasNavigated: true })}
      ListHeaderComponent={<HistoryEdge direction="older" hasMore={hasOlder} {...olderPaging} />}
      ListFooterComponent={
        hasNewer ? <HistoryEdge direction="newer" hasMore {...newerPaging} /> : <TypingBubble />
      }
    />
  );
}
