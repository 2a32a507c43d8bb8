import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MuteSheet } from '@/components/chats/MuteSheet';
import { useChatSettings } from '@/hooks/chats/useChatSettings';
import { useIsMuted } from '@/hooks/chats/useChatState';
import type { Group } from '@/services/groups';
import { canManageGroup } from '@/utils/groupRoles';

import { RoundAction } from './RoundAction';

export function GroupActionBar({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { updateChatSettings } = useChatSettings(group.id);
  const [isMuteSheetOpen, setIsMuteSheetOpen] = useState(false);
  const isMuted = useIsMuted(group.id);
  const isPinned = group.pinnedAt !== null;

  return (
    <View className="flex-row flex-wrap justify-center gap-3 px-3 pb-4">
      <RoundAction
        icon={isMuted ? 'notifications-off' : 'notifications-outline'}
        label={t(isMuted ? 'groups.info.unmute' : 'groups.info.mute')}
        onPress={() => (isMuted ? updateChatSettings({ mute: 'off' }) : setIsMuteSheetOpen(true))}
      />
      <RoundAction
        icon={isPinned ? 'pushpin' : 'pushpin-outline'}
        label={t(isPinned ? 'groups.info.unpin' : 'groups.info.pin')}
        onPress={() => updateChatSettings({ isPinned: !isPinned })}
      />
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
