import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Page } from '@/types/api';

type PagedData<Item> = InfiniteData<Page<Item>>;

interface Row {
  id: string;
}

/** Edits the cached items of each `usePagedQuery` list whose key starts with `queryKey`. */
function updatePages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () =>
      queryClient.setQueryData<PagedData<Item>>(
        query.queryKey,
        (data) =>
          data && {
            ...data,
            pages: data.pages.map((page, index) => ({
              ...page,
              items: updateItems(page.items, index),
            })),
          },
      );
    applyUpdate();
    // A running fetch ends by writing pages that predate the update.
    if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => undefined);
  }
}

export function listPagedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? []);
}

export function findPagedItem<Item extends Row>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return listPagedItems<Item>(queryClient, queryKey).find((item) => item.id === id);
}

export function prependPagedItem(queryClient: QueryClient, queryKey: QueryKey, row: Row): void {
  updatePages<Row>(queryClient, queryKey, (items, pageIndex) =>
    pageIndex === 0 && !items.some((item) => item.id === row.id) ? [row, ...items] : items,
  );
}

export function replacePagedItem(queryClient: QueryClient, queryKey: QueryKey, row: Row): void {
  updatePages<Row>(queryClient, queryKey, (items) =>
    items.map((item) => (item.id === row.id ? row : item)),
  );
}

export function removePagedItem(queryClient: QueryClient, queryKey: QueryKey, id: string): void {
  updatePages<Row>(queryClient, queryKey, (items) => items.filter((item) => item.id !== id));
}

/** Refetches a cached list. It needs `fetchPage`, because a restored query has no function. */
export async function refetchPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): Promise<void> {
  if (!queryClient.getQueryState(queryKey)) return;
  await queryClient.cancelQueries({ queryKey });
  await queryClient.prefetchInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage: Page<Item>) => lastPage.nextCursor,
  });
}
