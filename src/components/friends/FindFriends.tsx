import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageList } from '@/components/ui/PageList';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import { SearchField } from '@/components/ui/SearchField';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { UserRow } from '@/components/user/UserRow';
import { useUserSearch } from '@/hooks/friends/useUserSearch';
import { useAccount } from '@/hooks/useAccount';

import { RelationButton } from './RelationButton';

function SearchPrompt() {
  const { t } = useTranslation();
  const { account } = useAccount();
  return (
    <EmptyState
      artwork="search"
      title={t('friends.searchTitle')}
      message={account && t('friends.searchMessage', { handle: account.handle })}
    />
  );
}

function SearchResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const { handle, results } = useUserSearch(searchText);

  if (handle === '') return <SearchPrompt />;
  if (results.loadStatus === 'loading') return <UserListSkeleton />;
  if (results.loadStatus === 'error') {
    return <LoadErrorState error={results.loadError} onRetry={results.reload} />;
  }
  if (results.items.length === 0) {
    return (
      <EmptyState
        artwork="search"
        title={t('friends.noResultsTitle')}
        message={t('friends.noResultsMessage')}
      />
    );
  }
  return (
    <PageList
      data={results.items}
      keyExtractor={(user) => user.id}
      renderItem={({ item }) => (
        <UserRow user={item} trailing={<RelationButton user={item} relation={item.relation} />} />
      )}
      onEndReached={results.loadNextPage}
      ListFooterComponent={<NextPageFooter query={results} />}
    />
  );
}

export function FindFriends() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <View className="px-4 pb-1 pt-3">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('friends.searchPlaceholder')}
          autoCapitalize="none"
          autoFocus
        />
      </View>
      <SearchResults searchText={searchText} />
    </KeyboardAvoidingView>
  );
}
