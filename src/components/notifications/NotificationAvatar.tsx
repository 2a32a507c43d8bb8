import { View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useConversation } from '@/hooks/chats/useChatState';
import { useFriendships } from '@/hooks/friends/useFriendships';
import type { PushNotification } from '@/services/notifications';

import { NotificationTypeBadge } from './NotificationTypeBadge';

const AVATAR_SIZE = 44;

interface NotificationAvatarProps {
  notification: PushNotification;
}

function ActorAvatar({ notification: { type, actorId, title } }: NotificationAvatarProps) {
  const friend = useFriendships().friends.find(({ user }) => user.id === actorId)?.user;
  return (
    <View>
      <UserAvatar
        user={friend ?? { id: actorId, displayName: title, avatarMediaId: null }}
        size={AVATAR_SIZE}
      />
      <NotificationTypeBadge type={type} />
    </View>
  );
}

/** A payload has no photo, so this takes it from the cached chat or friend, if there is one. */
export function NotificationAvatar({ notification }: NotificationAvatarProps) {
  const conversation = useConversation(notification.targetId);
  if (!conversation) return <ActorAvatar notification={notification} />;
  return <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />;
}
