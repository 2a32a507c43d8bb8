import { AvatarPhoto } from '@/components/media/AvatarPhoto';
import { Avatar, type AvatarProps } from '@/components/ui/Avatar';
import type { UserSummary } from '@/services/users';

interface UserAvatarProps extends Pick<AvatarProps, 'size' | 'isOnline' | 'storyRing'> {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarMediaId'>;
}

export function UserAvatar({ user, ...avatarProps }: UserAvatarProps) {
  const image = user.avatarMediaId && <AvatarPhoto mediaId={user.avatarMediaId} />;
  return <Avatar id={user.id} name={user.displayName} image={image} {...avatarProps} />;
}
