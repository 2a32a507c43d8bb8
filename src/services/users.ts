import type { Page, Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type UserSummary = Schemas['UserSummary'];
type UserSearchResult = Schemas['UserSearchResult'];
export type Relation = Schemas['Relation'];

export async function searchUsers(
  http: HttpClient,
  handle: string,
  cursor: string | null,
): Promise<Page<UserSearchResult>> {
  return (await http.get<Page<UserSearchResult>>('/users', { params: { handle, cursor } })).data;
}
