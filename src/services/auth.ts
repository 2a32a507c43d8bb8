import type { Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type AuthResponse = Schemas['AuthResponse'];

export async function logIn(
  http: HttpClient,
  request: Schemas['LoginRequest'],
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/login', request)).data;
}

export async function refreshToken(http: HttpClient): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/refresh')).data;
}

export async function logOut(http: HttpClient): Promise<void> {
  await http.post('/auth/logout');
}
