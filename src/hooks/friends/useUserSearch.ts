import { useAccountScope } from '@/hooks/useAccountScope';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { searchUsers } from '@/services/users';
import { normalizeHandle } from '@/utils/accountRules';

export function useUserSearch(searchText: string) {
  const { http } = useAccountScope();
  const handle = useDebouncedValue(normalizeHandle(searchText));
  const results = usePagedQuery({
    queryKey: ['userSearch', handle],
    fetchPage: (cursor) => searchUsers(http, handle, cursor),
    isEnabled: handle !== '',
    isTransient: true,
  });
  return { handle, results };
}
