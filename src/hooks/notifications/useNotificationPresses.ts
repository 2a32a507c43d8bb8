import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';
import { isCancellation } from '@/services/notifications';
import { getNotificationRoute } from '@/utils/notificationRoutes';

/** Opens the screen of each pressed system notification that belongs to this account. */
export function useNotificationPresses(): void {
  const { adapters, userId } = useAccountScope();

  useEffect(
    () =>
      adapters.notificationDisplay.onPress((payload) => {
        if (payload.recipientId === userId && !isCancellation(payload)) {
          router.navigate(getNotificationRoute(payload));
        }
      }),
    [adapters, userId],
  );
}
