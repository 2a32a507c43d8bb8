import type { Schemas } from '@/types/api';

import type { ConversationDetail } from './conversations';
import type { HttpClient } from './http';

export type Group = ConversationDetail;
export type GroupUpdate = Schemas['GroupUpdate'];
export type MemberRole = Schemas['MemberRole'];

export async function updateGroup(
  http: HttpClient,
  groupId: string,
  update: GroupUpdate,
): Promise<Group> {
  return (await http.patch<Group>(`/conversations/${groupId}`, update)).data;
}

export async function addMembers(
  http: HttpClient,
  groupId: string,
  userIds: string[],
): Promise<Group> {
  return (await http.post<Group>(`/conversations/${groupId}/members`, { userIds })).data;
}

export async function changeMemberRole(
  http: HttpClient,
  groupId: string,
  userId: string,
  role: MemberRole,
): Promise<Group> {
  return (await http.patch<Group>(`/conversations/${groupId}/members/${userId}`, { role })).data;
}

/** With the account's own id, leaves the group. */
export async function removeMember(
  http: HttpClient,
  groupId: string,
  userId: string,
): Promise<void> {
  await http.delete(`/conversations/${groupId}/members/${userId}`);
}
