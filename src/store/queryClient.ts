import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '@/services/http';
import type { RealtimeClient } from '@/services/realtime';

import { subscribeToReconnection, type ConnectionStore } from './connection';
import { showErrorToast } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** A transient query, such as a search, is not stored for offline use. */
    queryMeta: { isTransient?: boolean };
    /** Set `isErrorInline` when the screen shows the error itself, in place of a toast. */
    mutationMeta: { isErrorInline?: boolean };
  }
}

const SERVICE_UNAVAILABLE_STATUS = 503;
const MAX_RETRY_COUNT = 3;

/** A 503 is brief and leaves the socket open, so no reconnection would repeat the read. */
function shouldRetryQuery(retryCount: number, error: Error): boolean {
  const isUnavailable = error instanceof ApiError && error.status === SERVICE_UNAVAILABLE_STATUS;
  return isUnavailable && retryCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request is tried and fails at once; `keepQueriesCurrent` repeats the reads.
      queries: { networkMode: 'always', retry: shouldRetryQuery, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        // The row is deleted or no longer visible, so its cached copy must not be shown.
        if (hasErrorCode(error, 'not_found')) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.isErrorInline) showErrorToast(error);
      },
    }),
  });
}

/** Refetches when events may have been missed, and when what the account may see changes. */
export function keepQueriesCurrent(
  queryClient: QueryClient,
  realtime: RealtimeClient,
  connection: ConnectionStore,
): () => void {
  const invalidateQueries = () => void queryClient.invalidateQueries();
  const unsubscribeCallbacks = [
    subscribeToReconnection(connection, invalidateQueries),
    realtime.subscribe('friendship:updated', invalidateQueries),
    realtime.subscribe('user:updated', invalidateQueries),
  ];
  return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
}
