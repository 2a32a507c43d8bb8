import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Page } from '@/types/api';

import { getLoadState, type LoadState } from './loadState';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<Page<Item>>;
  isEnabled?: boolean;
  /** A transient list, such as search results, is discarded with its screen. */
  isTransient?: boolean;
}

export interface PagedQuery<Item> extends LoadState {
  items: Item[];
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
  /** True only during `refresh`, so a background refetch shows no pull-to-refresh spinner. */
  isRefreshing: boolean;
  refresh: () => void;
}

export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isEnabled = true,
  isTransient = false,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    enabled: isEnabled,
    gcTime: isTransient ? 0 : Infinity,
    meta: { isTransient },
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  return {
    ...getLoadState(query),
    items,
    hasNextPage: query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError && !query.isFetching,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    isRefreshing,
    refresh() {
      setIsRefreshing(true);
      void query.refetch().finally(() => setIsRefreshing(false));
    },
  };
}
