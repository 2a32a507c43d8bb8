import { useLinkingURL } from 'expo-linking';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppEnvironment, useSession } from '@/hooks/useAppEnvironment';
import { findInvitePath } from '@/utils/links';

/** Keeps an invite link that opens the app while signed out, until an account signs in. */
export function useDeferredLink(): void {
  const { sessionStore } = useAppEnvironment();
  const invitePath = findInvitePath(useLinkingURL() ?? '');

  useEffect(() => {
    if (invitePath && !sessionStore.getState().scope) {
      sessionStore.setState({ entryRoutes: [invitePath] });
    }
  }, [invitePath, sessionStore]);
}

/** Opens the routes that follow a sign-in, such as profile setup. */
export function useEntryRoutes(): void {
  const { sessionStore } = useAppEnvironment();
  const entryRoutes = useSession((session) => session.entryRoutes);

  useEffect(() => {
    if (entryRoutes.length === 0) return;
    sessionStore.setState({ entryRoutes: [] });
    entryRoutes.forEach((route) => router.navigate(route));
  }, [entryRoutes, sessionStore]);
}
