import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchFriendships, type Friendship } from '@/services/friendships';

function groupFriendships(friendships: Friendship[], userId: string) {
  const requests = friendships.filter(({ state }) => state !== 'accepted');
  return {
    friends: friendships
      .filter(({ state }) => state === 'accepted')
      .sort((first, second) => first.user.displayName.localeCompare(second.user.displayName)),
    receivedRequests: requests.filter(({ addresseeId }) => addresseeId === userId),
    sentRequests: requests.filter(({ requesterId }) => requesterId === userId),
  };
}

/** Returns the friends in name order, and the open requests, newest first. */
export function useFriendships() {
  const { http, userId } = useAccountScope();
  const query = useQuery({ queryKey: ['friendships'], queryFn: () => fetchFriendships(http) });
  const groups = useMemo(() => groupFriendships(query.data ?? [], userId), [query.data, userId]);
  return { ...getLoadState(query), ...groups };
}
