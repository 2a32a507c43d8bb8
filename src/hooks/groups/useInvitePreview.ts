import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchInvitePreview, joinGroup } from '@/services/invites';

export function useInvitePreview(token: string) {
  const { http, chats } = useAccountScope();
  const query = useQuery({
    queryKey: ['invitePreview', token],
    queryFn: () => fetchInvitePreview(http, token),
    gcTime: 0,
    meta: { isTransient: true },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () => joinGroup(http, token),
    onSuccess: (group) => chats.synchronizer.addConversation(group),
  });

  return {
    ...getLoadState(query),
    preview: query.data,
    isJoining: isPending,
    join: () =>
      mutate(undefined, {
        onSuccess: (group) => router.replace(`/chat/${group.id}`),
        // The group may have filled up, or the link been revoked, since the preview loaded.
        onError: () => void query.refetch(),
      }),
  };
}
