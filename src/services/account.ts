import type { Schemas } from '@/types/api';

import { fetchAllPages, type HttpClient } from './http';

export type Account = Schemas['Account'];
export type Device = Schemas['Device'];
export type Reauthentication = Schemas['Reauthentication'];

export async function fetchAccount(http: HttpClient): Promise<Account> {
  return (await http.get<Account>('/account')).data;
}

export async function confirmEmail(
  http: HttpClient,
  request: Schemas['EmailConfirmation'],
): Promise<Account> {
  return (await http.put<Account>('/account/email', request)).data;
}

export async function changePassword(
  http: HttpClient,
  request: Schemas['PasswordChange'],
): Promise<Account> {
  return (await http.put<Account>('/account/password', request)).data;
}

export function fetchDevices(http: HttpClient): Promise<Device[]> {
  return fetchAllPages(http, '/account/devices');
}

export async function signOutDevice(http: HttpClient, deviceId: string): Promise<void> {
  await http.delete(`/account/devices/${deviceId}`);
}

export async function signOutOtherDevices(http: HttpClient): Promise<void> {
  await http.delete('/account/devices');
}

export async function requestDeletion(http: HttpClient, request: Reauthentication): Promise<void> {
  await http.post('/account/delete', request);
}
