import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { NoMatchState } from '@/components/group/NoMatchState';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageList } from '@/components/ui/PageList';
import { ListHeading } from '@/components/ui/ListHeading';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { SearchField } from '@/components/ui/SearchField';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useOnlineCount } from '@/hooks/chats/usePresence';
import { useFriendships } from '@/hooks/friends/useFriendships';
import { matchesUser } from '@/utils/search';

import { FriendRow } from './FriendRow';

function FriendCountHeading({ userIds }: { userIds: string[] }) {
  const { t } = useTranslation();
  const onlineCount = useOnlineCount(userIds);
  const total = t('friends.count', { count: userIds.length });
  return (
    <ListHeading
      title={onlineCount > 0 ? t('friends.countWithOnline', { total, onlineCount }) : total}
    />
  );
}

export function FriendList({ onFindFriends }: { onFindFriends: () => void }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, friends } = useFriendships();
  const [query, setQuery] = useState('');

  if (loadStatus === 'loading') return <UserListSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (friends.length === 0) {
    return (
      <EmptyState
        artwork="friends"
        title={t('friends.emptyTitle')}
        message={t('friends.emptyMessage')}
        action={{ label: t('friends.findFriends'), onPress: onFindFriends }}
      />
    );
  }

  const matches = friends.filter(({ user }) => matchesUser(user, query));
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('friends.filterPlaceholder')}
        className="mx-4 mt-3"
      />
      <PageList
        data={matches}
        keyExtractor={(friendship) => friendship.id}
        renderItem={({ item }) => <FriendRow friendship={item} />}
        ListHeaderComponent={
          matches.length > 0 ? (
            <FriendCountHeading userIds={matches.map(({ user }) => user.id)} />
          ) : null
        }
        ListEmptyComponent={<NoMatchState query={query} />}
      />
    </KeyboardAvoidingView>
  );
}
