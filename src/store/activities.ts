import type { AccountCore } from './accountCore';

export const activityKeys = {
  all: ['activities'],
  list: ['activities', 'list'],
  unreadCount: ['activities', 'unreadCount'],
};

export function keepActivitiesCurrent({ realtime, queryClient, addCleanup }: AccountCore): void {
  // The stored list is refetched too, so that no deleted comment remains in it.
  const refetchActivities = () =>
    void queryClient.invalidateQueries({ queryKey: activityKeys.all, refetchType: 'all' });
  addCleanup(realtime.subscribe('activity:updated', refetchActivities));
  addCleanup(realtime.subscribe('post:deleted', refetchActivities));
  addCleanup(realtime.subscribe('story:deleted', refetchActivities));
}
