import type { Schemas } from '@/types/api';

import { fetchAllPages, type HttpClient } from './http';

export type Friendship = Schemas['FriendshipResponse'];

/** Fetches the friends, and the open requests in both directions. */
export function fetchFriendships(http: HttpClient): Promise<Friendship[]> {
  return fetchAllPages(http, '/friendships');
}

export async function requestFriendship(http: HttpClient, addresseeId: string): Promise<void> {
  await http.post('/friendships', { addresseeId });
}

export async function acceptRequest(http: HttpClient, friendshipId: string): Promise<void> {
  await http.post(`/friendships/${friendshipId}/accept`);
}

export async function declineRequest(http: HttpClient, friendshipId: string): Promise<void> {
  await http.post(`/friendships/${friendshipId}/decline`);
}

/** Unfriends, or cancels a sent request. */
export async function deleteFriendship(http: HttpClient, friendshipId: string): Promise<void> {
  await http.delete(`/friendships/${friendshipId}`);
}
