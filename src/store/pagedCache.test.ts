import { QueryClient } from '@tanstack/react-query';

import { removePagedItem } from './pagedCache';

const QUERY_KEY = ['rows'];
const PAGE = { items: [{ id: 'deleted' }], nextCursor: null };

test('a row that is removed during a fetch stays removed', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const runningFetch = queryClient.prefetchInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => PAGE,
    initialPageParam: null,
  });

  removePagedItem(queryClient, QUERY_KEY, 'deleted');
  await runningFetch;

  expect(queryClient.getQueryData(QUERY_KEY)).toMatchObject({ pages: [{ items: [] }] });
});
