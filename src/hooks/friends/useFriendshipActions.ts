import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import * as friendships from '@/services/friendships';
import type { HttpClient } from '@/services/http';

type FriendshipRequest = (http: HttpClient, id: string) => Promise<void>;

export function useFriendshipActions() {
  const { http, queryClient } = useAccountScope();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest, id }: { sendRequest: FriendshipRequest; id: string }) =>
      sendRequest(http, id),
    // A friendship changes what the account may see on every screen.
    onSuccess: () => queryClient.invalidateQueries(),
  });

  return {
    isPending,
    requestFriendship: (userId: string) =>
      mutate({ sendRequest: friendships.requestFriendship, id: userId }),
    acceptRequest: (id: string) => mutate({ sendRequest: friendships.acceptRequest, id }),
    declineRequest: (id: string) => mutate({ sendRequest: friendships.declineRequest, id }),
    deleteFriendship: (id: string) => mutate({ sendRequest: friendships.deleteFriendship, id }),
  };
}
