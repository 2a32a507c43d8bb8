import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/adapters';
import type { StoredSession } from '@/adapters/sessionStorage';
import { logOut, refreshToken, type AuthResponse } from '@/services/auth';
import { deviceStorage } from '@/sync/storage';

import type { CloseReason } from './accountCore';
import { openAccountScope, type AccountScope } from './accountScope';

const INSTALLED_KEY = 'installed';
const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export const ACCOUNT_QUERY_KEY = ['account'];

export interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  scope: AccountScope | null;
  /** Why the previous scope closed, if one did since the app started. */
  closeReason: CloseReason | null;
  restoreSession: () => Promise<void>;
  signIn: (response: AuthResponse) => Promise<void>;
  signOut: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(adapters: Adapters, apiUrl: string): SessionStore {
  const { sessionStorage } = adapters;

  return createStore<SessionState>((set, get) => {
    async function closeScope(scope: AccountScope, closeReason: CloseReason): Promise<void> {
      // A late 401 of an earlier account must not sign the current one out.
      if (get().scope !== scope) return;
      set({ scope: null, closeReason });
      await Promise.all([sessionStorage.removeSession(), scope.close(closeReason)]);
    }

    async function openScope(session: StoredSession): Promise<AccountScope> {
      let { accessToken } = session;
      let refreshTime = 0;
      const scope: AccountScope = await openAccountScope({
        userId: session.userId,
        apiUrl,
        adapters,
        credentials: {
          getAccessToken: () => accessToken,
          onUnauthorized: () => void closeScope(scope, 'unauthorized'),
        },
      });

      async function renewAccessToken(): Promise<void> {
        ({ accessToken } = await refreshToken(scope.http));
        refreshTime = Date.now();
        if (get().scope === scope) await sessionStorage.writeSession({ ...session, accessToken });
      }
      scope.realtime.subscribeToStatus((status) => {
        const isDue = Date.now() - refreshTime > TOKEN_REFRESH_INTERVAL_MS;
        // After a failure the current token stays valid, and the next connection tries again.
        if (status === 'connected' && isDue) renewAccessToken().catch(() => undefined);
      });
      return scope;
    }

    async function readStoredSession(): Promise<StoredSession | null> {
      if (await deviceStorage.readValue(INSTALLED_KEY)) return sessionStorage.readSession();
      // The iOS keychain survives an uninstall, and a new installation must start signed out.
      await sessionStorage.removeSession();
      await deviceStorage.writeValue(INSTALLED_KEY, true);
      return null;
    }

    return {
      isRestored: false,
      scope: null,
      closeReason: null,

      async restoreSession() {
        try {
          const session = await readStoredSession();
          if (session) set({ scope: await openScope(session) });
        } finally {
          set({ isRestored: true });
        }
      },

      async signIn({ accessToken, user }) {
        const session = { accessToken, userId: user.id };
        await sessionStorage.writeSession(session);
        const scope = await openScope(session);
        scope.queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
        set({ scope, closeReason: null });
      },

      async signOut() {
        const { scope } = get();
        if (!scope) return;
        logOut(scope.http).catch(() => undefined);
        await closeScope(scope, 'signOut');
      },
    };
  });
}
