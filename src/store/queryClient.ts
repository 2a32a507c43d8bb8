import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from '@/services/http';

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

/**
 * An invalidation restarts a running fetch only if its query has data. Otherwise the library keeps
 * the first response, which can predate the event, so this repeats the invalidation after it.
 */
function repeatEarlyInvalidations(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'invalidate') return;
    const { queryKey, state, promise } = event.query;
    if (state.data !== undefined || state.fetchStatus !== 'fetching') return;
    promise?.then(
      () => queryClient.invalidateQueries({ queryKey, exact: true }),
      () => undefined,
    );
  });
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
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
  repeatEarlyInvalidations(queryClient);
  return queryClient;
}
