export type LoadStatus = 'loading' | 'error' | 'ready';

export interface LoadState {
  loadStatus: LoadStatus;
  loadError: Error | null;
  reload: () => void;
}

interface QueryResult {
  data: unknown;
  error: Error | null;
  refetch: () => unknown;
}

/** Cached data counts as `ready` even when its refetch failed, so it stays viewable offline. */
export function getLoadState({ data, error, refetch }: QueryResult): LoadState {
  const reload = () => void refetch();
  if (data !== undefined) return { loadStatus: 'ready', loadError: error, reload };
  return { loadStatus: error ? 'error' : 'loading', loadError: error, reload };
}
