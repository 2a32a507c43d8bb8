import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { UserRow } from '@/components/user/UserRow';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useIsOnline } from '@/hooks/chats/usePresence';
import { useFriendshipActions } from '@/hooks/friends/useFriendshipActions';
import type { Friendship } from '@/services/friendships';

import { EndFriendshipSheet } from './EndFriendshipSheet';

export function FriendRow({ friendship: { id, user } }: { friendship: Friendship }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isPending, deleteFriendship } = useFriendshipActions();
  const { openDirectChat, isPending: isOpeningChat } = useOpenDirectChat();
  const isOnline = useIsOnline(user.id);

  return (
    <>
      <UserRow
        user={user}
        isOnline={isOnline}
        trailing={
          <>
            <IconButton
              icon="chatbubble-outline"
              variant="tinted"
              iconSize={19}
              accessibilityLabel={t('chats.messageUser', { name: user.displayName })}
              isLoading={isOpeningChat}
              onPress={() => openDirectChat(user.id)}
            />
            <IconButton
              icon="person-remove-outline"
              tone="secondary"
              iconSize={20}
              accessibilityLabel={t('friends.unfriendUser', { name: user.displayName })}
              isLoading={isPending}
              onPress={() => setIsSheetOpen(true)}
            />
          </>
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
