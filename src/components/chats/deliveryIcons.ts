import type { IconName } from '@/components/ui/Icon';
import type { DeliveryStatus } from '@/hooks/chats/useChatPreview';

export const DELIVERY_ICONS = {
  pending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  seen: 'checkmark-done',
} as const satisfies Record<DeliveryStatus, IconName>;
