import type { Schemas } from '@/types/api';

import type { Account } from './account';
import { requireUuid, type HttpClient } from './http';

export type UserProfile = Schemas['UserProfile'];
type ProfileUpdate = Schemas['ProfileUpdate'];
export type Privacy = Schemas['Privacy'];
export type Visibility = Schemas['Visibility'];

export async function fetchProfile(http: HttpClient, userId: string): Promise<UserProfile> {
  return (await http.get<UserProfile>(`/users/${requireUuid(userId)}`)).data;
}

export async function updateProfile(http: HttpClient, update: ProfileUpdate): Promise<Account> {
  return (await http.patch<Account>('/account', update)).data;
}

export async function fetchPrivacy(http: HttpClient): Promise<Privacy> {
  return (await http.get<Privacy>('/account/privacy')).data;
}

export async function updatePrivacy(http: HttpClient, update: Partial<Privacy>): Promise<Privacy> {
  return (await http.patch<Privacy>('/account/privacy', update)).data;
}
