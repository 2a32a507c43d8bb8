import type { AccountCore } from './accountCore';
import { subscribeToReconnection } from './connection';

/** Refetches when events may have been missed, and when what the account may see changes. */
export function keepQueriesCurrent(core: AccountCore): void {
  const { queryClient, realtime, connection, addCleanup } = core;
  const invalidateQueries = () => void queryClient.invalidateQueries();
  addCleanup(subscribeToReconnection(connection, invalidateQueries));
  addCleanup(realtime.subscribe('friendship:updated', invalidateQueries));
  addCleanup(realtime.subscribe('user:updated', invalidateQueries));
}
