import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';

import { NotificationHost } from '@/components/notifications/NotificationHost';
import { AccountScopeContext } from '@/hooks/useAccountScope';
import { useEntryRoutes } from '@/hooks/auth/useEntryRoutes';
import { useSession } from '@/hooks/useAppEnvironment';
import { useStackOptions } from '@/hooks/useStackOptions';

/** The stack of every screen that needs a signed-in account. */
export function AccountLayout() {
  const scope = useSession((session) => session.scope);
  const stackOptions = useStackOptions();
  useEntryRoutes();

  if (!scope) return null;
  return (
    <AccountScopeContext key={scope.userId} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        <Stack screenOptions={stackOptions}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="story/[userId]" options={{ animation: 'fade' }} />
          <Stack.Screen name="story/new" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
        <NotificationHost />
      </QueryClientProvider>
    </AccountScopeContext>
  );
}
