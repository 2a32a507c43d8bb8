import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useDeferredLink } from '@/hooks/auth/useEntryRoutes';
import { useSession } from '@/hooks/useAppEnvironment';
import { useStackOptions } from '@/hooks/useStackOptions';

export function RootLayout() {
  const isSignedIn = useSession((session) => session.scope !== null);
  useDeferredLink();
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
