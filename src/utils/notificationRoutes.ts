import type { PushNotification } from '@/services/notifications';

type NotificationSubject = Pick<PushNotification, 'type' | 'targetId' | 'actorId' | 'recipientId'>;

/** Returns the route that a notification or an inbox entry opens. */
export function getNotificationRoute(subject: NotificationSubject): string {
  const { type, targetId, actorId, recipientId } = subject;
  switch (type) {
    case 'message':
      return `/chat/${targetId}`;
    case 'comment':
    case 'like':
      return `/post/${targetId}`;
    case 'story':
      return `/story/${actorId}?storyId=${targetId}`;
    case 'storyReaction':
      return `/story/${recipientId}?storyId=${targetId}`;
    case 'friendRequest':
      return '/friends?tab=requests';
  }
}
