import { useQuery } from '@tanstack/react-query';

import { fetchAccount } from '@/services/account';
import { ACCOUNT_QUERY_KEY } from '@/store/session';

import { getLoadState } from './loadState';
import { useAccountScope } from './useAccountScope';

export function useAccount() {
  const { http } = useAccountScope();
  const query = useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => fetchAccount(http) });
  return { ...getLoadState(query), account: query.data };
}
