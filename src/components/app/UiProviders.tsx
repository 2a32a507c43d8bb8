import '@/global.css';
import '@/locales';

import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { FONT_ASSETS } from '@/constants/fonts';
import type { ThemePreference } from '@/constants/theme';

interface UiProvidersProps {
  themePreference: ThemePreference;
  children: ReactNode;
}

/** Provides what the UI primitives need, and renders `children` once the fonts have loaded. */
export function UiProviders({ themePreference, children }: UiProvidersProps) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider preference={themePreference}>
            {children}
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
