import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import {
  fetchPreferences,
  updatePreferences,
  type NotificationPreferences,
} from '@/services/notifications';

const PREFERENCES_KEY = ['notificationPreferences'];

/** Pending changes overlay the server's values, so a failed one reverts by itself. */
export function useNotificationPreferences() {
  const { http, queryClient } = useAccountScope();
  const query = useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => fetchPreferences(http) });
  const update = useMutation({
    mutationKey: PREFERENCES_KEY,
    mutationFn: (change: Partial<NotificationPreferences>) => updatePreferences(http, change),
    scope: { id: 'notificationPreferences' },
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: PREFERENCES_KEY });
      queryClient.setQueryData(PREFERENCES_KEY, preferences);
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: PREFERENCES_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  const preferences: NotificationPreferences | undefined =
    query.data && Object.assign({}, query.data, ...pendingChanges);

  return { ...getLoadState(query), preferences, updatePreferences: update.mutate };
}
