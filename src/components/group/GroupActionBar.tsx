import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MuteSheet } from '@/components/chats/MuteSheet';
import { useChatActions } from '@/hooks/chats/useChatActions';
import type { Group } from '@/services/groups';
import { canManageGroup } from '@/utils/groupRoles';

import { RoundAction } from './RoundAction';

export function GroupActionBar({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  const { muteAction, pinAction } = useChatActions(group.id, () => setIsMuteSheetOpen(true));

  return (
    <View className="flex-row flex-wrap justify-center gap-3 px-3 pb-4">
      <RoundAction {...muteAction} />
      <RoundAction {...pinAction} />
      {canManageGroup(group) && (
        <>
          <RoundAction
            icon="person-add-outline"
            label={t('common.add')}
            accessibilityLabel={t('groups.picker.title')}
            onPress={() => router.navigate(`/chat/${group.id}/add-members`)}
          />
          <RoundAction
            icon="link-outline"
            label={t('groups.info.invite')}
            accessibilityLabel={t('groups.invite.title')}
            onPress={() => router.navigate(`/chat/${group.id}/invite`)}
          />
        </>
      )}
      <MuteSheet
        conversationId={group.id}
        isOpen={isMuteSheetOpen}
        onClose={() => setIsMuteSheetOpen(false)}
      />
    </View>
  );
}
