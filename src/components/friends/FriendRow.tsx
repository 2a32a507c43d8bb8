import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { UserRow } from '@/components/user/UserRow';
import { useFriendshipActions } from '@/hooks/friends/useFriendshipActions';
import type { Friendship } from '@/services/friendships';

import { EndFriendshipSheet } from './EndFriendshipSheet';

export function FriendRow({ friendship: { id, user } }: { friendship: Friendship }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isPending, deleteFriendship } = useFriendshipActions();

  return (
    <>
      <UserRow
        user={user}
        trailing={
          <IconButton
            icon="person-remove-outline"
            tone="secondary"
            iconSize={20}
            accessibilityLabel={t('friends.unfriendUser', { name: user.displayName })}
            isLoading={isPending}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <EndFriendshipSheet
        variant="unfriend"
        name={user.displayName}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => deleteFriendship(id)}
      />
    </>
  );
}
