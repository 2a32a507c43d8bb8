import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import * as friendships from '@/services/friendships';
import type { HttpClient } from '@/services/http';
import { showToast } from '@/store/toast';

interface FriendshipAction {
  sendRequest: (http: HttpClient, id: string) => Promise<void>;
  id: string;
  successText?: string;
}

export function useFriendshipActions() {
  const { t } = useTranslation();
  const { http, queryClient } = useAccountScope();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ sendRequest, id }: FriendshipAction) => sendRequest(http, id),
    onSuccess(_result, { successText }) {
      if (successText) showToast(successText);
      // A friendship changes what the account may see on every screen.
      return queryClient.invalidateQueries();
    },
  });

  return {
    isPending,
    requestFriendship: (userId: string) =>
      mutate({ sendRequest: friendships.requestFriendship, id: userId }),
    acceptRequest: (id: string, name: string) =>
      mutate({
        sendRequest: friendships.acceptRequest,
        id,
        successText: t('friends.accepted', { name }),
      }),
    declineRequest: (id: string) => mutate({ sendRequest: friendships.declineRequest, id }),
    deleteFriendship: (id: string) => mutate({ sendRequest: friendships.deleteFriendship, id }),
  };
}
