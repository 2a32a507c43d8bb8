import { useTranslation } from 'react-i18next';

import { useChatSettings } from './useChatSettings';
import { useChatState, useIsMuted } from './useChatState';

/** The actions of a chat's row. Muting needs a period, which `onChooseMutePeriod` asks for. */
export function useChatActions(conversationId: string, onChooseMutePeriod: () => void) {
  const { t } = useTranslation();
  const { updateChatSettings } = useChatSettings(conversationId);
  const isMuted = useIsMuted(conversationId);
  const isPinned = useChatState((state) => Boolean(state.conversations[conversationId]?.pinnedAt));
  const isArchived = useChatState((state) =>
    Boolean(state.conversations[conversationId]?.isArchived),
  );

  return {
    isArchived,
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
