import type { Schemas } from '@/types/api';

import { ApiError, fetchAllPages, hasErrorCode, type HttpClient } from './http';

export type Friendship = Schemas['FriendshipResponse'];

/** Fetches the friends, and the open requests in both directions. */
export function fetchFriendships(http: HttpClient): Promise<Friendship[]> {
  return fetchAllPages(http, '/friendships');
}

export async function requestFriendship(http: HttpClient, addresseeId: string): Promise<void> {
  try {
    await http.post('/friendships', { addresseeId });
  } catch (error) {
    // A chat can show a user whose privacy setting or block hides them from requests.
    throw hasErrorCode(error, 'not_found') ? new ApiError('cannot_add_friend') : error;
  }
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
