import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AccountScope } from '@/store/accountScope';
import type { ConnectionState } from '@/store/connection';

export const AccountScopeContext = createContext<AccountScope | null>(null);

export function useAccountScope(): AccountScope {
  const scope = useContext(AccountScopeContext);
  if (!scope) throw new Error('useAccountScope must be called inside AccountLayout');
  return scope;
}

export function useConnection<Selection>(
  selector: (state: ConnectionState) => Selection,
): Selection {
  return useStore(useAccountScope().connection, selector);
}
