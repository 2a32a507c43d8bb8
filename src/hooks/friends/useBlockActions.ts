import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { blockUser, unblockUser } from '@/services/blocks';
import { invalidateUserQueries } from '@/store/queryClient';

export function useBlockActions(userId: string) {
  const { http, queryClient } = useAccountScope();
  const onSuccess = () => invalidateUserQueries(queryClient, userId);
  const block = useMutation({ mutationFn: () => blockUser(http, userId), onSuccess });
  const unblock = useMutation({ mutationFn: () => unblockUser(http, userId), onSuccess });
  return {
    isPending: block.isPending || unblock.isPending,
    blockUser: () => block.mutate(),
    unblockUser: () => unblock.mutate(),
  };
}
