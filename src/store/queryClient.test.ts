import { QueryObserver } from '@tanstack/react-query';

import { ApiError } from '@/services/http';

import { createQueryClient } from './queryClient';

test.each([
  ['database_unavailable', 4, 503],
  ['network', 1, undefined],
  ['not_found', 1, 404],
])('a read that fails with %s is tried %d times', async (code, attemptCount, status) => {
  const queryFn = jest.fn().mockRejectedValue(new ApiError(code, status));

  await createQueryClient().prefetchQuery({ queryKey: ['friendships'], queryFn, retryDelay: 0 });

  expect(queryFn).toHaveBeenCalledTimes(attemptCount);
});

test('an invalidation during the first fetch causes a second fetch', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before the event').mockResolvedValue('current');
  new QueryObserver(queryClient, { queryKey: ['friendships'], queryFn }).subscribe(() => {});

  await queryClient.invalidateQueries();
  await new Promise(setImmediate);

  expect(queryClient.getQueryData(['friendships'])).toBe('current');
});
