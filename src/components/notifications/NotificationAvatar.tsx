import { View } from 'react-native';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useConversation } from '@/hooks/chats/useChatState';
import { useFriendships } from '@/hooks/friends/useFriendships';
import type { PushNotification } from '@/services/notifications';

import { NotificationTypeBadge } from './NotificationTypeBadge';

const AVATAR_SIZE = 44;

/** A payload has no photo, so this takes it from the cached chat or friend, if there is one. */
export function NotificationAvatar({ notification }: { notification: PushNotification }) {
  const { type, actorId, targetId, title } = notification;
  const conversation = useConversation(targetId);
  const friend = useFriendships().friends.find(({ user }) => user.id === actorId)?.user;

  if (conversation) return <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />;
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
