import { useMutation, useQuery } from '@tanstack/react-query';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchPrivacy, updatePrivacy, type Privacy } from '@/services/profiles';

const PRIVACY_QUERY_KEY = ['privacy'];

/** A choice shows as selected only after the server has stored it. */
export function usePrivacy() {
  const { http, queryClient } = useAccountScope();
  const query = useQuery({ queryKey: PRIVACY_QUERY_KEY, queryFn: () => fetchPrivacy(http) });
  const update = useMutation({
    mutationFn: (change: Partial<Privacy>) => updatePrivacy(http, change),
    scope: { id: 'privacy' },
    onSuccess: (privacy) => queryClient.setQueryData(PRIVACY_QUERY_KEY, privacy),
  });
  return {
    ...getLoadState(query),
    privacy: query.data,
    pendingChange: update.isPending ? update.variables : undefined,
    updatePrivacy: update.mutate,
  };
}
