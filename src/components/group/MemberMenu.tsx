import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import type { Participant } from '@/services/conversations';
import type { Group } from '@/services/groups';
import { canChangeRole, canRemoveMember } from '@/utils/groupRoles';

interface MemberMenuProps {
  group: Group;
  /** The menu is open while this is set. */
  member: Participant | undefined;
  onClose: () => void;
}

interface Confirmation {
  action: 'transfer' | 'remove';
  user: Participant['user'];
}

export function MemberMenu({ group, member, onClose }: MemberMenuProps) {
  const { t } = useTranslation();
  const { changeRole, removeMember } = useGroupActions(group.id);
  const { openDirectChat } = useOpenDirectChat();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  function listActions({ user, role }: Participant): (SheetAction | false)[] {
    const isRoleEditable = canChangeRole(group, role);
    return [
      {
        label: t('groups.members.viewProfile'),
        icon: 'person-outline',
        onPress: () => router.navigate(`/user/${user.id}`),
      },
      // The handle is absent when the profile is hidden, and then no chat can be started.
      user.handle !== null && {
        label: t('groups.members.message'),
        icon: 'chatbubble-outline',
        onPress: () => openDirectChat(user.id),
      },
      isRoleEditable &&
        role === 'member' && {
          label: t('groups.members.makeAdmin'),
          icon: 'shield-checkmark-outline',
          onPress: () => changeRole(user.id, 'admin'),
        },
      isRoleEditable &&
        role === 'admin' && {
          label: t('groups.members.dismissAdmin'),
          icon: 'shield-outline',
          onPress: () => changeRole(user.id, 'member'),
        },
      isRoleEditable && {
        label: t('groups.members.transfer'),
        icon: 'key-outline',
        onPress: () => setConfirmation({ action: 'transfer', user }),
      },
      canRemoveMember(group, role) && {
        label: t('groups.members.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => setConfirmation({ action: 'remove', user }),
      },
    ];
  }

  const name = confirmation?.user.displayName ?? '';
  const closeConfirmation = () => setConfirmation(undefined);
  return (
    <>
      <ActionSheet
        isOpen={member !== undefined}
        onClose={onClose}
        title={member?.user.displayName}
        actions={member ? listActions(member) : []}
      />
      <ConfirmSheet
        isOpen={confirmation?.action === 'transfer'}
        onClose={closeConfirmation}
        onConfirm={() => confirmation && changeRole(confirmation.user.id, 'owner')}
        title={t('groups.members.transferTitle', { name })}
        message={t('groups.members.transferMessage', { name })}
        confirmLabel={t('groups.members.transferConfirm')}
      />
      <ConfirmSheet
        isOpen={confirmation?.action === 'remove'}
        onClose={closeConfirmation}
        onConfirm={() => confirmation && removeMember(confirmation.user.id)}
        title={t('groups.members.removeTitle', { name })}
        message={t('groups.members.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
      />
    </>
  );
}
