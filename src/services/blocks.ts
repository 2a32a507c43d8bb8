import { fetchAllPages, type HttpClient } from './http';
import type { UserSummary } from './users';

export function fetchBlockedUsers(http: HttpClient): Promise<UserSummary[]> {
  return fetchAllPages(http, '/blocks');
}

export async function blockUser(http: HttpClient, userId: string): Promise<void> {
  await http.put(`/blocks/${userId}`);
}

export async function unblockUser(http: HttpClient, userId: string): Promise<void> {
  await http.delete(`/blocks/${userId}`);
}
