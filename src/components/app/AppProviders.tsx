import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Adapters } from '@/adapters';
import {
  AppEnvironmentContext,
  type AppEnvironment,
  type AppLinks,
} from '@/hooks/useAppEnvironment';
import { useClockFormat } from '@/hooks/useClockFormat';
import { createHttpClient } from '@/services/http';
import { createAppearanceStore } from '@/store/appearance';
import { createSessionStore } from '@/store/session';

import { UiProviders } from './UiProviders';

export interface AppProvidersProps {
  adapters: Adapters;
  apiUrl: string;
  links?: AppLinks;
  children?: ReactNode;
}

/** Renders `children` once the stored session and theme preference have loaded. */
export function AppProviders({ adapters, apiUrl, links = {}, children }: AppProvidersProps) {
  const [environment] = useState<AppEnvironment>(() => ({
    adapters,
    apiUrl,
    links,
    publicHttp: createHttpClient(apiUrl),
    sessionStore: createSessionStore(adapters, apiUrl),
    appearanceStore: createAppearanceStore(),
  }));
  const { sessionStore, appearanceStore } = environment;
  const isSessionRestored = useStore(sessionStore, (session) => session.isRestored);
  const appearance = useStore(appearanceStore);
  useClockFormat();

  useEffect(() => {
    void appearanceStore.getState().restorePreference();
    const restoration = sessionStore.getState().restoreSession();
    // Android can destroy the activity, and keep the process, before the scope has opened.
    return () => void restoration.then(() => sessionStore.getState().scope?.close('unmount'));
  }, [appearanceStore, sessionStore]);

  useEffect(
    () =>
      adapters.network.subscribeToNetworkType((networkType) => {
        if (networkType !== 'none') void sessionStore.getState().retrySignOuts();
      }),
    [adapters.network, sessionStore],
  );

  return (
    <AppEnvironmentContext value={environment}>
      <UiProviders themePreference={appearance.preference}>
        {isSessionRestored && appearance.isRestored && children}
      </UiProviders>
    </AppEnvironmentContext>
  );
}
