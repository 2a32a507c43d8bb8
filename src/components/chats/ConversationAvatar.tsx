import type { AvatarProps } from '@/components/ui/Avatar';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useIsOnline } from '@/hooks/chats/usePresence';
import type { Conversation } from '@/services/conversations';
import { getConversationTitle } from '@/utils/messageText';

interface ConversationAvatarProps extends Pick<AvatarProps, 'size' | 'storyRing'> {
  conversation: Pick<Conversation, 'id' | 'peer' | 'name' | 'photoMediaId'>;
}

/** The group's photo, or the peer's avatar with their online dot. */
export function ConversationAvatar({ conversation, ...avatarProps }: ConversationAvatarProps) {
  const { id, peer, photoMediaId } = conversation;
  const isOnline = useIsOnline(peer?.id);
  const displayName = getConversationTitle(conversation);
  const owner = peer ? { ...peer, displayName } : { id, displayName, avatarMediaId: photoMediaId };
  return <UserAvatar user={owner} isOnline={isOnline} {...avatarProps} />;
}
