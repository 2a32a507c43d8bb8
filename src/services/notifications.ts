import type { Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type NotificationPreferences = Schemas['NotificationSettings'];
export type PushToken = Schemas['PushTokenRequest'];
export type PushNotification = Schemas['PushNotification'];
export type PushCancellation = Schemas['PushCancellation'];
export type PushPayload = PushNotification | PushCancellation;

const PREFERENCES_PATH = '/account/notification-preferences';

export function isCancellation(payload: PushPayload): payload is PushCancellation {
  return 'cancelledId' in payload;
}

export async function fetchPreferences(http: HttpClient): Promise<NotificationPreferences> {
  return (await http.get(PREFERENCES_PATH)).data;
}

export async function updatePreferences(
  http: HttpClient,
  change: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  return (await http.patch(PREFERENCES_PATH, change)).data;
}

export async function savePushToken(
  http: HttpClient,
  endpointId: string,
  token: PushToken,
): Promise<void> {
  await http.put(`/push-tokens/${endpointId}`, token);
}
