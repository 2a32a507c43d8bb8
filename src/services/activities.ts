import type { Page, Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type Activity = Schemas['ActivityResponse'];

export async function fetchActivities(
  http: HttpClient,
  cursor: string | null,
): Promise<Page<Activity>> {
  return (await http.get('/activities', { params: { cursor } })).data;
}

export async function fetchUnreadActivityCount(http: HttpClient): Promise<number> {
  return (await http.get('/activities/unread-count')).data.unreadCount;
}

/** Marks `activityId` and every older entry as read, and returns the remaining unread count. */
export async function markActivitiesRead(http: HttpClient, activityId: string): Promise<number> {
  return (await http.put(`/activities/${activityId}/read`)).data.unreadCount;
}
