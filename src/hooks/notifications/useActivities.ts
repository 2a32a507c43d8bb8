import { useMutation, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  fetchActivities,
  fetchUnreadActivityCount,
  markActivitiesRead,
} from '@/services/activities';
import { activityKeys } from '@/store/activities';

export function useUnreadActivityCount(): number {
  const { http } = useAccountScope();
  const { data } = useQuery({
    queryKey: activityKeys.unreadCount,
    queryFn: () => fetchUnreadActivityCount(http),
  });
  return data ?? 0;
}

/** Marks the displayed entries as read. `newIds` keeps them highlighted until the screen closes. */
export function useActivities() {
  const { http, queryClient, notifications } = useAccountScope();
  const [newIds, setNewIds] = useState<string[]>([]);
  const activities = usePagedQuery({
    queryKey: activityKeys.list,
    fetchPage: (cursor) => fetchActivities(http, cursor),
  });
  const unreadIds = activities.items.filter(({ isRead }) => !isRead).map(({ id }) => id);

  const { mutate: markRead } = useMutation({
    mutationFn: (activityId: string) => markActivitiesRead(http, activityId),
    onMutate: () => setNewIds((ids) => [...ids, ...unreadIds]),
    onSuccess(unreadCount) {
      queryClient.setQueryData(activityKeys.unreadCount, unreadCount);
      void notifications.cancelNotifications(({ type }) => type !== 'message' && type !== 'story');
    },
    // The user did not ask for this request, and the next connection repeats it.
    meta: { isErrorInline: true },
  });
  const canMarkRead = useConnection(
    ({ isForeground, realtimeStatus }) => isForeground && realtimeStatus === 'connected',
  );
  const newestUnreadId = unreadIds[0];
  useFocusEffect(
    useCallback(() => {
      if (canMarkRead && newestUnreadId) markRead(newestUnreadId);
    }, [canMarkRead, newestUnreadId, markRead]),
  );

  return { activities, newIds };
}
