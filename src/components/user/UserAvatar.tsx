import { Avatar, type AvatarProps } from '@/components/ui/Avatar';
import type { UserSummary } from '@/services/users';

interface UserAvatarProps extends Pick<AvatarProps, 'size' | 'isOnline' | 'storyRing'> {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarMediaId'>;
}

export function UserAvatar({ user, ...avatarProps }: UserAvatarProps) {
  return <Avatar id={user.id} name={user.displayName} {...avatarProps} />;
}
