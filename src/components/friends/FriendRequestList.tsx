import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PageList } from '@/components/ui/PageList';
import { ListHeading } from '@/components/ui/ListHeading';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { UserRow } from '@/components/user/UserRow';
import { useFriendshipActions } from '@/hooks/friends/useFriendshipActions';
import { useFriendships } from '@/hooks/friends/useFriendships';
import type { Friendship } from '@/services/friendships';
import { createSection } from '@/utils/listSections';

import { RelationButton } from './RelationButton';

function RequestRow({ request: { id, user, requesterId } }: { request: Friendship }) {
  const { t } = useTranslation();
  const { isPending, declineRequest } = useFriendshipActions();
  const isReceived = requesterId === user.id;
  const state = isReceived ? 'requestReceived' : 'requestSent';

  return (
    <UserRow
      user={user}
      trailing={
        <>
          <RelationButton user={user} relation={{ state, friendshipId: id }} />
          {isReceived && (
            <IconButton
              icon="close"
              tone="secondary"
              accessibilityLabel={t('friends.declineUser', { name: user.displayName })}
              isLoading={isPending}
              onPress={() => declineRequest(id)}
            />
          )}
        </>
      }
    />
  );
}

export function FriendRequestList({ onFindFriends }: { onFindFriends: () => void }) {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, receivedRequests, sentRequests } = useFriendships();
  const rows = [
    ...createSection(t('friends.received'), receivedRequests),
    ...createSection(t('friends.sent'), sentRequests),
  ];

  if (loadStatus === 'loading') return <UserListSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (rows.length === 0) {
    return (
      <EmptyState
        artwork="inbox"
        title={t('friends.noRequestsTitle')}
        message={t('friends.noRequestsMessage')}
        action={{ label: t('friends.findFriends'), variant: 'tinted', onPress: onFindFriends }}
      />
    );
  }
  return (
    <PageList
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? <ListHeading title={item} /> : <RequestRow request={item} />
      }
    />
  );
}
