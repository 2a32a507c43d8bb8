import type { Schemas } from '@/types/api';

import type { HttpClient } from './http';

export type Account = Schemas['Account'];

export async function fetchAccount(http: HttpClient): Promise<Account> {
  return (await http.get<Account>('/account')).data;
}
