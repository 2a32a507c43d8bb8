import {
  dehydrate,
  hydrate,
  type DehydratedState,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';

import type { KeyValueStorage } from '@/sync/storage';

const STORAGE_KEY = 'queries';
const WRITE_DELAY_MS = 500;
const MAX_STORED_PAGE_COUNT = 3;
// At most 3 bytes of UTF-8 each, which stays under Android's limit for one value.
const MAX_STORED_CHARACTER_COUNT = 600_000;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Returns the most recently fetched queries that fit in one stored value. */
function createSnapshot(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    serializeData: keepFirstPages,
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTransient,
  });
  let characterCount = 0;
  return {
    mutations: [],
    queries: queries
      .map((query) => ({
        ...query,
        state: { ...query.state, status: 'success' as const, error: null },
      }))
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .filter((query) => {
        characterCount += JSON.stringify(query).length;
        return characterCount <= MAX_STORED_CHARACTER_COUNT;
      }),
  };
}

/** Restores the stored queries, and stores later results until the returned function is called. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<() => void> {
  // The server has all of this data, so a failed read or write costs only a later request.
  const snapshot = await storage.readValue<DehydratedState>(STORAGE_KEY).catch(() => null);
  if (snapshot) hydrate(queryClient, snapshot);

  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type !== 'updated' && type !== 'removed') || query.meta?.isTransient) return;
    writeTimer ??= setTimeout(() => {
      writeTimer = undefined;
      storage.writeValue(STORAGE_KEY, createSnapshot(queryClient)).catch(() => undefined);
    }, WRITE_DELAY_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(writeTimer);
  };
}
