import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import type { UserSummary } from '@/services/users';

import { UserAvatar } from './UserAvatar';

interface UserRowProps {
  user: UserSummary;
  trailing?: ReactNode;
  isOnline?: boolean;
  /** Replaces the default action, which opens the profile. */
  onPress?: () => void;
}

export function UserRow({ user, trailing, isOnline, onPress }: UserRowProps) {
  const handleText = user.handle ? `@${user.handle}` : undefined;
  return (
    <ListRow
      title={user.displayName}
      subtitle={handleText === user.displayName ? undefined : handleText}
      avatar={<UserAvatar user={user} isOnline={isOnline} />}
      trailing={trailing}
      onPress={onPress ?? (() => router.navigate(`/user/${user.id}`))}
    />
  );
}
