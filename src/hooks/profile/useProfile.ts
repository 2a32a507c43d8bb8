import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useFriendships } from '@/hooks/friends/useFriendships';
import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchProfile } from '@/services/profiles';
import type { Relation, UserSummary } from '@/services/users';
import { PROFILE_QUERY_KEY } from '@/store/profiles';
import type { ChatState } from '@/sync/chatState';

export function useProfile(userId: string) {
  const { http } = useAccountScope();
  const query = useQuery({
    queryKey: [...PROFILE_QUERY_KEY, userId],
    queryFn: () => fetchProfile(http, userId),
  });
  return { ...getLoadState(query), profile: query.data };
}

function findChatUser(state: ChatState, userId: string): UserSummary | undefined {
  const peers = Object.values(state.conversations).map((conversation) => conversation?.peer);
  const members = Object.values(state.participants).flatMap(
    (participants) => participants?.map(({ user }) => user) ?? [],
  );
  return [...peers, ...members].find((user) => user?.id === userId) ?? undefined;
}

/** Returns what requests and chats already show of a user whose profile is hidden. */
export function useKnownUser(userId: string): { user?: UserSummary; relation: Relation } {
  const chatUser = useStore(useAccountScope().chats.store, (state) => findChatUser(state, userId));
  const { friends, receivedRequests, sentRequests } = useFriendships();
  const friendshipsByState = [
    ['friends', friends],
    ['requestReceived', receivedRequests],
    ['requestSent', sentRequests],
  ] as const;

  for (const [state, friendships] of friendshipsByState) {
    const friendship = friendships.find(({ user }) => user.id === userId);
    if (friendship) {
      return {
        user: chatUser ?? friendship.user,
        relation: { state, friendshipId: friendship.id },
      };
    }
  }
  return { user: chatUser, relation: { state: 'none', friendshipId: null } };
}
