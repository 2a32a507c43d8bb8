import type { LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';

import { List } from '@/components/ui/List';

import { CHAT_ROW_HEIGHT } from './ChatRow';
import { SwipeableChatRow } from './SwipeableChatRow';

const getKey = (id: string) => id;
const renderRow = ({ item }: { item: string }) => <SwipeableChatRow id={item} />;

interface ChatListProps {
  conversationIds: string[];
  header?: ReactElement | null;
  /** Space after the content, for a list that scrolls under the home indicator. */
  bottomInset?: number;
}

export function ChatList({ conversationIds, header, bottomInset = 0 }: ChatListProps) {
  const listRef = useRef<LegendListRef>(null);
  useScrollToTop(listRef);
  return (
    <List
      ref={listRef}
      data={conversationIds}
      keyExtractor={getKey}
      renderItem={renderRow}
      estimatedItemSize={CHAT_ROW_HEIGHT}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      ListHeaderComponent={header}
    />
  );
}
