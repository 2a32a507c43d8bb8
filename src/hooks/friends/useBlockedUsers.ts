import { useQuery } from '@tanstack/react-query';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchBlockedUsers } from '@/services/blocks';

export function useBlockedUsers() {
  const { http } = useAccountScope();
  const query = useQuery({ queryKey: ['blocks'], queryFn: () => fetchBlockedUsers(http) });
  return { ...getLoadState(query), blockedUsers: query.data ?? [] };
}
