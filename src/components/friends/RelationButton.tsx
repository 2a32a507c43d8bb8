import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useFriendshipActions } from '@/hooks/friends/useFriendshipActions';
import type { Relation, UserSummary } from '@/services/users';

import { EndFriendshipSheet } from './EndFriendshipSheet';

const APPEARANCES = {
  none: { variant: 'filled', icon: 'person-add' },
  requestReceived: { variant: 'filled', icon: undefined },
  requestSent: { variant: 'tinted', icon: 'time-outline' },
  friends: { variant: 'tinted', icon: 'checkmark' },
} as const;

interface RelationButtonProps extends Pick<ButtonProps, 'size' | 'className'> {
  user: Pick<UserSummary, 'id' | 'displayName'>;
  relation: Relation;
}

/** Add, Accept, Pending or Friends. The last two offer to end the request or the friendship. */
export function RelationButton({ user, relation, size = 'pill', className }: RelationButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isPending, requestFriendship, acceptRequest, deleteFriendship } = useFriendshipActions();
  const { state, friendshipId } = relation;

  if (state === 'self') return null;

  function handlePress() {
    if (!friendshipId) requestFriendship(user.id);
    else if (state === 'requestReceived') acceptRequest(friendshipId, user.displayName);
    else setIsSheetOpen(true);
  }

  const label =
    state === 'none' && size !== 'pill' ? t('friends.addFriend') : t(`friends.relation.${state}`);
  return (
    <>
      <Button
        {...APPEARANCES[state]}
        label={label}
        accessibilityLabel={t('common.labelWithValue', { label, value: user.displayName })}
        size={size}
        className={className}
        isLoading={isPending}
        onPress={handlePress}
      />
      <EndFriendshipSheet
        variant={state === 'friends' ? 'unfriend' : 'cancelRequest'}
        name={user.displayName}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => friendshipId && deleteFriendship(friendshipId)}
      />
    </>
  );
}
