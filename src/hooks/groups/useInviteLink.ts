import { useMutation, useQuery } from '@tanstack/react-query';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchInviteLink, replaceInviteLink, revokeInviteLink } from '@/services/invites';

export function useInviteLink(groupId: string) {
  const { http, queryClient } = useAccountScope();
  const queryKey = ['inviteLink', groupId];
  // Another admin can revoke the link at any time, so no earlier copy is offered for sharing.
  const query = useQuery({
    queryKey,
    queryFn: () => fetchInviteLink(http, groupId),
    gcTime: 0,
    meta: { isTransient: true },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest: typeof replaceInviteLink) => sendRequest(http, groupId),
    onSuccess: (link) => queryClient.setQueryData(queryKey, link),
  });

  return {
    ...getLoadState(query),
    url: query.data?.url ?? null,
    isPending,
    replaceLink: () => mutate(replaceInviteLink),
    revokeLink: () => mutate(revokeInviteLink),
  };
}
