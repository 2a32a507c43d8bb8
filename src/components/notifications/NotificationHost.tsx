import { useStore } from 'zustand';

import { useAppIconBadge } from '@/hooks/notifications/useAppIconBadge';
import { useNotificationPresses } from '@/hooks/notifications/useNotificationPresses';
import { useAccountScope } from '@/hooks/useAccountScope';

import { NotificationBanner } from './NotificationBanner';

/** Mount it once, after the account's navigator. */
export function NotificationHost() {
  const { store, hideBanner } = useAccountScope().notifications;
  const banner = useStore(store, (state) => state.banner);
  useNotificationPresses();
  useAppIconBadge();

  return banner && <NotificationBanner notification={banner} onHide={hideBanner} />;
}
