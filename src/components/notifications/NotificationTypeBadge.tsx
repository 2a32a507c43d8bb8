import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { PushNotification } from '@/services/notifications';

const APPEARANCES = {
  message: { icon: 'chatbubbles', className: 'bg-accent-fill' },
  friendRequest: { icon: 'person-add', className: 'bg-accent-fill' },
  comment: { icon: 'chatbubble', className: 'bg-accent-fill' },
  like: { icon: 'heart', className: 'bg-danger-fill' },
  storyReaction: { icon: 'happy', className: 'bg-danger-fill' },
  story: { icon: 'aperture', className: 'bg-accent-fill' },
} as const;

/** Overlaps the bottom corner of the avatar that precedes it. */
export function NotificationTypeBadge({ type }: Pick<PushNotification, 'type'>) {
  const { icon, className } = APPEARANCES[type];
  return (
    <View
      className={clsx(
        'absolute -bottom-1.5 -right-1.5 size-[22px] items-center justify-center rounded-full border-2 border-surface',
        className,
      )}
    >
      <Icon name={icon} size={11} tone="onFill" />
    </View>
  );
}
