import type { Schemas } from '@/types/api';

import type { Group } from './groups';
import type { HttpClient } from './http';

type InviteLink = Schemas['InviteLink'];
export type InvitePreview = Schemas['InvitePreview'];

export async function fetchInviteLink(http: HttpClient, groupId: string): Promise<InviteLink> {
  return (await http.get<InviteLink>(`/conversations/${groupId}/invite-link`)).data;
}

/** Creates a link. The previous one stops working. */
export async function replaceInviteLink(http: HttpClient, groupId: string): Promise<InviteLink> {
  return (await http.post<InviteLink>(`/conversations/${groupId}/invite-link`)).data;
}

export async function revokeInviteLink(http: HttpClient, groupId: string): Promise<InviteLink> {
  return (await http.delete<InviteLink>(`/conversations/${groupId}/invite-link`)).data;
}

export async function fetchInvitePreview(http: HttpClient, token: string): Promise<InvitePreview> {
  return (await http.get<InvitePreview>(`/invites/${encodeURIComponent(token)}`)).data;
}

export async function joinGroup(http: HttpClient, token: string): Promise<Group> {
  return (await http.post<Group>(`/invites/${encodeURIComponent(token)}/join`)).data;
}
