import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';
import type { HttpClient } from '@/services/http';
import type { RealtimeClient } from '@/services/realtime';
import type { KeyValueStorage } from '@/sync/storage';

import type { ConnectionStore } from './connection';

/**
 * `signOut` erases all of the account's local data. `unauthorized` erases its caches and keeps
 * what exists only on this device. `unmount` erases nothing.
 */
export type CloseReason = 'signOut' | 'unauthorized' | 'unmount';

/** What each domain of the account scope is built from. */
export interface AccountCore {
  userId: string;
  /** Without a trailing slash. */
  apiUrl: string;
  adapters: Adapters;
  getAccessToken: () => string;
  http: HttpClient;
  realtime: RealtimeClient;
  connection: ConnectionStore;
  queryClient: QueryClient;
  /** Data that exists only on this device: the outbox, drafts and settings. */
  storage: KeyValueStorage;
  /** Copies of the server's data. */
  cacheStorage: KeyValueStorage;
  /** Registers a callback for when the scope closes. Callbacks run in reverse order. */
  addCleanup: (cleanup: (reason: CloseReason) => unknown) => void;
}
