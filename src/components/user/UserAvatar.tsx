import { View } from 'react-native';

import { AvatarPhoto } from '@/components/media/AvatarPhoto';
import { Avatar, DEFAULT_AVATAR_SIZE, type AvatarProps } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import type { UserSummary } from '@/services/users';

interface UserAvatarProps extends Pick<AvatarProps, 'size' | 'isOnline' | 'storyRing'> {
  user: Pick<UserSummary, 'id' | 'displayName' | 'avatarMediaId'> & { isDeleted?: boolean };
}

function Silhouette({ size }: { size: number }) {
  return (
    <View className="flex-1 items-center justify-center bg-outline">
      <Icon name="person" size={size / 2} tone="onFill" />
    </View>
  );
}

export function UserAvatar({ user, size = DEFAULT_AVATAR_SIZE, ...avatarProps }: UserAvatarProps) {
  const photo = user.avatarMediaId && <AvatarPhoto mediaId={user.avatarMediaId} />;
  const image = user.isDeleted ? <Silhouette size={size} /> : photo;
  return <Avatar id={user.id} name={user.displayName} size={size} image={image} {...avatarProps} />;
}
