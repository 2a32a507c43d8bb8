import { useQuery } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Like every query, it is read again on each return to the app, such as from system settings. */
export function useNotificationPermission() {
  const { adapters, queryClient } = useAccountScope();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => adapters.notificationDisplay.getPermission(),
    meta: { isTransient: true },
  });

  return {
    permission,
    async requestPermission() {
      const answer = await adapters.notificationDisplay.requestPermission();
      queryClient.setQueryData(PERMISSION_QUERY_KEY, answer);
    },
  };
}
