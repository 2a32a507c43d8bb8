import type { Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type Presence = Schemas['Presence'];
export type TypingEvent = Schemas['TypingEvent'];

export async function fetchOnlineFriends(http: HttpClient): Promise<Presence[]> {
  return (await http.get<Schemas['PresenceList']>('/presence')).data.items;
}
