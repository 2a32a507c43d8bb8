import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { Text } from '@/components/ui/Text';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useSortedConversations } from '@/hooks/chats/useChatList';
import { useMessageSearch } from '@/hooks/chats/useMessageSearch';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { Conversation } from '@/services/conversations';
import { hasErrorCode } from '@/services/http';
import type { Message } from '@/services/messages';
import { createSection } from '@/utils/listSections';
import { getConversationTitle } from '@/utils/messageText';
import { matchesQuery } from '@/utils/search';

import { CHAT_AVATAR_SIZE, CHAT_ROW_HEIGHT, ChatRow } from './ChatRow';
import { MessageResultRow } from './MessageResultRow';

type ResultRow = string | Conversation | Message;

function getSearchableText(conversation: Conversation): string {
  const handle = conversation.peer?.handle;
  return `${getConversationTitle(conversation)} ${handle ? `@${handle}` : ''}`;
}

function SearchResultRow({ row, query }: { row: ResultRow; query: string }) {
  if (typeof row === 'string') {
    return (
      <Text role="heading" variant="label" weight="semibold" tone="secondary" className="px-4 pt-3">
        {row}
      </Text>
    );
  }
  if ('senderId' in row) return <MessageResultRow message={row} query={query} />;
  return <ChatRow conversation={row} />;
}

function MessageSearchFooter({ results }: { results: PagedQuery<Message> }) {
  const { t } = useTranslation();
  if (results.loadStatus === 'ready') return <NextPageFooter query={results} />;
  if (results.loadStatus === 'loading') {
    return <UserListSkeleton rowCount={3} avatarSize={CHAT_AVATAR_SIZE} />;
  }
  const isOffline = hasErrorCode(results.loadError, 'network');
  return (
    <Banner
      variant="info"
      text={t(isOffline ? 'chats.search.offline' : 'chats.search.failed')}
      action={{ label: t('common.retry'), onPress: results.reload }}
    />
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const results = useMessageSearch(searchText);
  const conversations = useSortedConversations().filter((conversation) =>
    matchesQuery(getSearchableText(conversation), searchText),
  );
  const rows = [
    ...createSection(t('chats.search.chats'), conversations),
    ...createSection(t('chats.search.messages'), results.items),
  ];

  if (rows.length === 0 && results.loadStatus === 'error') {
    return <LoadErrorState error={results.loadError} onRetry={results.reload} />;
  }
  if (rows.length === 0 && results.loadStatus === 'ready') {
    return (
      <EmptyState
        artwork="search"
        title={t('chats.search.noResultsTitle')}
        message={t('chats.search.noResultsMessage')}
      />
    );
  }
  return (
    <List
      data={rows}
      extraData={searchText}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) => <SearchResultRow row={item} query={searchText} />}
      estimatedItemSize={CHAT_ROW_HEIGHT}
      onEndReached={results.loadNextPage}
      ListFooterComponent={<MessageSearchFooter results={results} />}
    />
  );
}

/** The chats whose name matches, from the cache, and then the matching messages, from the server. */
export function ChatSearchResults({ searchText }: { searchText: string }) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <SearchResults searchText={searchText} />
    </KeyboardAvoidingView>
  );
}
