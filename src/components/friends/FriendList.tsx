import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { PageList } from '@/components/ui/PageList';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useFriendships } from '@/hooks/friends/useFriendships';

import { FriendRow } from './FriendRow';

export function FriendList({ onFindFriends }: { onFindFriends: () => void }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, friends } = useFriendships();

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
  return (
    <PageList
      data={friends}
      keyExtractor={(friendship) => friendship.id}
      renderItem={({ item }) => <FriendRow friendship={item} />}
    />
  );
}
