import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from '@/adapters';
import type { HttpClient } from '@/services/http';
import type { AppearanceStore } from '@/store/appearance';
import type { SessionState, SessionStore } from '@/store/session';

/** The operator's web pages. A link without a URL is not shown. */
export interface AppLinks {
  termsUrl?: string;
  privacyUrl?: string;
  supportUrl?: string;
}

/** What lives as long as the app, signed in or not. */
export interface AppEnvironment {
  adapters: Adapters;
  apiUrl: string;
  links: AppLinks;
  /** Sends no token. */
  publicHttp: HttpClient;
  sessionStore: SessionStore;
  appearanceStore: AppearanceStore;
}

export const AppEnvironmentContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = useContext(AppEnvironmentContext);
  if (!environment) throw new Error('useAppEnvironment must be called inside AppProviders');
  return environment;
}

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useAppEnvironment().sessionStore, selector);
}
