import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { Divider } from '@/components/ui/Divider';
import { ReactionBar } from '@/components/ui/ReactionBar';
import { Sheet } from '@/components/ui/Sheet';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { useNameContext, useReaders } from '@/hooks/conversation/useMembers';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useSheetAction } from '@/hooks/useSheetAction';
import type { ConversationProfile } from '@/services/conversations';
import { getMessagePermissions } from '@/utils/messagePermissions';
import { getMessagePreview, getSenderLabel } from '@/utils/messageText';
import { formatDayAndTime } from '@/utils/messageTime';

import { MessagePreviewText } from '../MessagePreviewText';
import type { MessageSheetProps } from './types';

const QUICK_REACTIONS = ['👍', '❤️', '😂', '😮', '😢', '🙏'];

interface MessageMenuProps extends MessageSheetProps {
  conversation: ConversationProfile;
}

export function MessageMenu({ message, conversation, isOpen, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const { userId, chats } = useAccountScope();
  const { closeThenRun, handleDismiss } = useSheetAction(onClose);
  const actions = useMessageActions(message);
  const nameContext = useNameContext(message);
  const readerCount = useReaders(message).length;
  const serverTime = chats.getServerTime();
  const permissions = getMessagePermissions(message, conversation, { userId, serverTime });

  const rows: (SheetAction | false)[] = [
    permissions.canReply && {
      label: t('conversation.actions.reply'),
      icon: 'arrow-undo-outline',
      onPress: actions.startReply,
    },
    permissions.canCopy && {
      label: t('common.copy'),
      icon: 'copy-outline',
      onPress: actions.copyText,
    },
    permissions.canForward && {
      label: t('conversation.actions.forward'),
      icon: 'arrow-redo-outline',
      onPress: () => actions.openSheet('forward'),
    },
    permissions.canEdit && {
      label: t('common.edit'),
      icon: 'create-outline',
      onPress: actions.startEdit,
    },
    permissions.canPin && {
      label: t(`conversation.actions.${message.pinnedAt ? 'unpin' : 'pin'}`),
      icon: 'pushpin-outline',
      onPress: actions.togglePin,
    },
    permissions.canListReaders &&
      readerCount > 0 && {
        label: t('conversation.message.seenBy', { count: readerCount }),
        icon: 'checkmark-done-outline',
        onPress: () => actions.openSheet('readers'),
      },
    permissions.canReport && {
      label: t('conversation.menu.report'),
      icon: 'flag-outline',
      onPress: () => actions.openSheet('report'),
    },
    {
      label: t('conversation.actions.deleteForMe'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => actions.openSheet('deleteForMe'),
    },
    permissions.canDeleteForEveryone && {
      label: t('conversation.actions.deleteForEveryone'),
      icon: 'trash-bin-outline',
      isDestructive: true,
      onPress: () => actions.openSheet('deleteForEveryone'),
    },
  ];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onDismiss={handleDismiss}
      accessibilityLabel={t('conversation.message.options')}
    >
      <View className="gap-0.5 px-6 pb-3">
        <Text variant="footnote" tone="secondary" numberOfLines={1}>
          {getSenderLabel(message, nameContext)} · {formatDayAndTime(message.createdAt, serverTime)}
        </Text>
        <MessagePreviewText
          preview={getMessagePreview({ ...message, isCollapsed: false }, nameContext)}
          variant="subhead"
          tone="primary"
          numberOfLines={2}
        />
      </View>
      {permissions.canReact && (
        <ReactionBar
          variant="surface"
          emojis={QUICK_REACTIONS}
          selectedEmoji={actions.ownEmoji}
          onSelect={(emoji) => {
            actions.toggleReaction(emoji);
            onClose();
          }}
          onOpenPicker={() => closeThenRun(() => actions.openSheet('emojiPicker'))}
        />
      )}
      <Divider />
      {rows.map(
        (row) =>
          row && <SheetRow key={row.label} {...row} onPress={() => closeThenRun(row.onPress)} />,
      )}
    </Sheet>
  );
}
