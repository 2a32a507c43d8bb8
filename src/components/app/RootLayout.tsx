import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useDeferredLink } from '@/hooks/auth/useEntryRoutes';
import { useSession } from '@/hooks/useAppEnvironment';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useThemeScheme } from '@/hooks/useTheme';

export function RootLayout() {
  const isSignedIn = useSession((session) => session.scope !== null);
  // A stack shows this theme's background around its screens during a transition.
  const navigationTheme = useThemeScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useDeferredLink();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(account)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
