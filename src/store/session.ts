import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '@/adapters';
import type { StoredSession } from '@/adapters/sessionStorage';
import { requestDeletion, type Reauthentication } from '@/services/account';
import { refreshToken, type AuthResponse } from '@/services/auth';
import { createHttpClient, hasErrorCode } from '@/services/http';
import { SignOutQueue } from '@/sync/signOutQueue';
import { deviceStorage } from '@/sync/storage';

import { openAccountScope, type AccountScope } from './accountScope';
import { hideToast } from './toast';

const INSTALLED_KEY = 'installed';
const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export const ACCOUNT_QUERY_KEY = ['account'];

export type SignOutReason = 'signOut' | 'unauthorized' | 'deletion' | 'storageFailure';

export interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  scope: AccountScope | null;
  /** Why the previous session ended, if one did since the app started. */
  signOutReason: SignOutReason | null;
  /** The routes to open above the tabs, in order, once an account is signed in. */
  entryRoutes: string[];
  restoreSession: () => Promise<void>;
  signIn: (response: AuthResponse, entryRoute?: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: (request: Reauthentication) => Promise<void>;
  /** Revokes the sessions that were signed out while the server was unreachable. */
  retrySignOuts: () => Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(adapters: Adapters, apiUrl: string): SessionStore {
  const { sessionStorage, crashReporter } = adapters;
  const signOutQueue = new SignOutQueue(sessionStorage, createHttpClient(apiUrl));
  let isDeletingAccount = false;
  let lastClose: Promise<unknown> = Promise.resolve();

  const store = createStore<SessionState>((set, get) => {
    async function closeScope(scope: AccountScope, signOutReason: SignOutReason): Promise<void> {
      // A late 401 of an earlier account must not sign the current one out.
      if (get().scope !== scope) return;
      set({ scope: null, signOutReason });
      hideToast();
      lastClose = Promise.allSettled([
        sessionStorage.removeSession(),
        scope.close(signOutReason === 'unauthorized' ? 'unauthorized' : 'signOut'),
        signOutReason === 'signOut' && signOutQueue.addToken(scope.getAccessToken()),
      ]);
      await lastClose;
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
          onUnauthorized() {
            // A deletion revokes the session before its own response arrives.
            if (!isDeletingAccount) void closeScope(scope, 'unauthorized');
          },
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
      const session = await sessionStorage.readSession();
      if (await deviceStorage.readValue(INSTALLED_KEY)) return session;
      // The iOS keychain survives an uninstall, and a new installation must start signed out.
      if (session) await signOutQueue.addToken(session.accessToken);
      await sessionStorage.removeSession();
      await deviceStorage.writeValue(INSTALLED_KEY, true);
      return null;
    }

    return {
      isRestored: false,
      scope: null,
      signOutReason: null,
      entryRoutes: [],

      async restoreSession() {
        try {
          const session = await readStoredSession();
          if (session) set({ scope: await openScope(session) });
        } catch {
          // Nothing is erased, so the next start or sign-in finds the outbox intact.
          set({ signOutReason: 'storageFailure' });
        } finally {
          set({ isRestored: true });
        }
      },

      async signIn({ accessToken, user }, entryRoute) {
        await lastClose;
        const session = { accessToken, userId: user.id };
        await sessionStorage.writeSession(session);
        const scope = await openScope(session);
        scope.queryClient.setQueryData(ACCOUNT_QUERY_KEY, user);
        const entryRoutes = get().entryRoutes.concat(entryRoute ?? []);
        set({ scope, signOutReason: null, entryRoutes });
        void signOutQueue.revokeTokens();
      },

      async signOut() {
        const { scope } = get();
        if (scope) await closeScope(scope, 'signOut');
      },

      async deleteAccount(request) {
        const { scope } = get();
        if (!scope) return;
        isDeletingAccount = true;
        try {
          await requestDeletion(scope.http, request);
          await closeScope(scope, 'deletion');
        } catch (error) {
          if (hasErrorCode(error, 'unauthorized')) await closeScope(scope, 'unauthorized');
          throw error;
        } finally {
          isDeletingAccount = false;
        }
      },

      retrySignOuts: () => signOutQueue.revokeTokens(),
    };
  });

  store.subscribe(({ scope }) => crashReporter.setUserId(scope?.userId ?? null));
  return store;
}
