import '@/global.css';
import '@/locales';

import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Adapters } from '@/adapters';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import { AppEnvironmentContext, type AppEnvironment } from '@/hooks/useAppEnvironment';
import { createHttpClient } from '@/services/http';
import { createSessionStore } from '@/store/session';

export interface AppProvidersProps {
  adapters: Adapters;
  apiUrl: string;
  children?: ReactNode;
}

/** Renders `children` once the fonts and the stored session have loaded. */
export function AppProviders({ adapters, apiUrl, children }: AppProvidersProps) {
  const [environment] = useState<AppEnvironment>(() => ({
    adapters,
    publicHttp: createHttpClient(apiUrl),
    sessionStore: createSessionStore(adapters, apiUrl),
  }));
  const { sessionStore } = environment;
  const isSessionRestored = useStore(sessionStore, (session) => session.isRestored);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void sessionStore.getState().restoreSession();
    return () => void sessionStore.getState().scope?.close('unmount');
  }, [sessionStore]);

  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AppEnvironmentContext value={environment}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider preference="system">
              {children}
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppEnvironmentContext>
  );
}
