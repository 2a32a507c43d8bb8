import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useFriendshipActions } from '@/hooks/friends/useFriendshipActions';

interface FriendRequestActionsProps {
  friendshipId: string;
  name: string;
}

export function FriendRequestActions({ friendshipId, name }: FriendRequestActionsProps) {
  const { t } = useTranslation();
  const { isPending: isAccepting, acceptRequest } = useFriendshipActions();
  const { isPending: isDeclining, declineRequest } = useFriendshipActions();
  const acceptLabel = t('friends.relation.requestReceived');

  return (
    <View className="-mt-2 flex-row flex-wrap gap-x-2 pb-1.5 pe-4 ps-[76px]">
      <Button
        label={acceptLabel}
        accessibilityLabel={t('common.labelWithValue', { label: acceptLabel, value: name })}
        size="pill"
        isLoading={isAccepting}
        isDisabled={isDeclining}
        onPress={() => acceptRequest(friendshipId, name)}
      />
      <Button
        label={t('notifications.activity.decline')}
        accessibilityLabel={t('friends.declineUser', { name })}
        variant="tinted"
        size="pill"
        isLoading={isDeclining}
        isDisabled={isAccepting}
        onPress={() => declineRequest(friendshipId)}
      />
    </View>
  );
}
