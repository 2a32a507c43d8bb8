import { fetchActivities } from '@/services/activities';

import type { AccountCore } from './accountCore';
import { subscribeToReconnection } from './connection';
import { refetchPages } from './pagedCache';

export const activityKeys = {
  list: ['activities', 'list'],
  unreadCount: ['activities', 'unreadCount'],
};

export function keepActivitiesCurrent(core: AccountCore): void {
  const { http, realtime, connection, queryClient, addCleanup } = core;
  // A list that is only stored is refetched too, so that no deleted comment remains in it.
  function refetchActivities(): void {
    void queryClient.invalidateQueries({ queryKey: activityKeys.unreadCount });
    void refetchPages(queryClient, activityKeys.list, (cursor) => fetchActivities(http, cursor));
  }
  addCleanup(subscribeToReconnection(connection, refetchActivities));
  addCleanup(realtime.subscribe('activity:updated', refetchActivities));
  addCleanup(realtime.subscribe('post:deleted', refetchActivities));
  addCleanup(realtime.subscribe('story:deleted', refetchActivities));
  addCleanup(realtime.subscribe('user:updated', refetchActivities));
}
