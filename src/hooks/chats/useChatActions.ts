import { useTranslation } from 'react-i18next';

import { useChatSettings } from './useChatSettings';
import { useConversation, useIsMuted } from './useChatState';

/** The actions of a chat's row. Muting needs a period, which `onChooseMutePeriod` asks for. */
export function useChatActions(conversationId: string, onChooseMutePeriod: () => void) {
  const { t } = useTranslation();
  const { updateChatSettings } = useChatSettings(conversationId);
  const conversation = useConversation(conversationId);
  const isMuted = useIsMuted(conversationId);
  const isPinned = Boolean(conversation?.pinnedAt);
  const isArchived = conversation?.isArchived ?? false;

  return {
    pinAction: {
      label: t(isPinned ? 'chats.actions.unpin' : 'chats.actions.pin'),
      icon: isPinned ? 'pushpin' : 'pushpin-outline',
      onPress: () => updateChatSettings({ isPinned: !isPinned }),
    },
    muteAction: {
      label: t(isMuted ? 'chats.actions.unmute' : 'chats.actions.mute'),
      icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: isMuted ? () => updateChatSettings({ mute: 'off' }) : onChooseMutePeriod,
    },
    archiveAction: {
      label: t(isArchived ? 'chats.actions.unarchive' : 'chats.actions.archive'),
      icon: isArchived ? 'arrow-undo-outline' : 'archive-outline',
      onPress: () => updateChatSettings({ isArchived: !isArchived }),
    },
  } as const;
}
