import { useEffect } from 'react';

import { useTotalUnreadCount } from '@/hooks/chats/useChatState';
import { useAccountScope } from '@/hooks/useAccountScope';

export function useAppIconBadge(): void {
  const { notificationDisplay } = useAccountScope().adapters;
  const unreadCount = useTotalUnreadCount();

  useEffect(() => {
    void notificationDisplay.setBadgeCount(unreadCount);
  }, [notificationDisplay, unreadCount]);
}
