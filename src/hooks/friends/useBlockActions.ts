import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { blockUser, unblockUser } from '@/services/blocks';

export function useBlockActions(userId: string) {
  const { http, queryClient } = useAccountScope();
  const onSuccess = () => queryClient.invalidateQueries();
  const block = useMutation({ mutationFn: () => blockUser(http, userId), onSuccess });
  const unblock = useMutation({ mutationFn: () => unblockUser(http, userId), onSuccess });
  return {
    isPending: block.isPending || unblock.isPending,
    blockUser: () => block.mutate(),
    unblockUser: () => unblock.mutate(),
  };
}
