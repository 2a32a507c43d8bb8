import type { Schemas } from '@/types/api';

import { hasErrorCode, type HttpClient } from './http';

export type AuthResponse = Schemas['AuthResponse'];

export async function signUp(
  http: HttpClient,
  request: Schemas['SignupRequest'],
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/signup', request)).data;
}

export async function logIn(
  http: HttpClient,
  request: Schemas['LoginRequest'],
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/login', request)).data;
}

/** Resolves too if a code was sent moments ago, because that code is still valid. */
export async function requestCode(http: HttpClient, email: string): Promise<void> {
  try {
    await http.post('/auth/code/request', { email });
  } catch (error) {
    if (!hasErrorCode(error, 'code_already_sent')) throw error;
  }
}

export async function verifyCode(
  http: HttpClient,
  request: Schemas['CodeVerification'],
): Promise<AuthResponse | Schemas['SignupTokenResponse']> {
  return (await http.post('/auth/code/verify', request)).data;
}

export async function resetPassword(
  http: HttpClient,
  request: Schemas['PasswordReset'],
): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/password/reset', request)).data;
}

export async function refreshToken(http: HttpClient): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/refresh')).data;
}

/** Revokes the session of `accessToken`. Resolves too if it was revoked before. */
export async function logOut(http: HttpClient, accessToken: string): Promise<void> {
  try {
    await http.post('/auth/logout', null, { headers: { Authorization: `Bearer ${accessToken}` } });
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
}
