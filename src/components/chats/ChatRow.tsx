import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useChatPreview } from '@/hooks/chats/useChatPreview';
import { useIsMuted } from '@/hooks/chats/useChatState';
import { useIsOnline } from '@/hooks/chats/usePresence';
import { useStoryRing } from '@/hooks/stories/useStories';
import { useToday } from '@/hooks/useToday';
import type { Conversation } from '@/services/conversations';
import { formatChatTime } from '@/utils/chatTime';
import { getConversationTitle } from '@/utils/messageText';

import { ChatPreviewLine } from './ChatPreviewLine';
import { ConversationAvatar } from './ConversationAvatar';

export const CHAT_AVATAR_SIZE = 52;
export const CHAT_ROW_HEIGHT = 75;
export const CHAT_DIVIDER_INSET = 80;

export interface ChatRowProps {
  conversation: Conversation;
  isDisabled?: boolean;
  onLongPress?: () => void;
}

export function ChatRow({ conversation, isDisabled = false, onLongPress }: ChatRowProps) {
  const { t } = useTranslation();
  const { id, unreadCount, pinnedAt } = conversation;
  const preview = useChatPreview(conversation);
  const isMuted = useIsMuted(id);
  const isOnline = useIsOnline(conversation.peer?.id);
  const storyRing = useStoryRing(conversation.peer?.id);
  const isEmphasized = unreadCount > 0 && !isMuted;
  const title = getConversationTitle(conversation);
  const time = formatChatTime(preview.queuedAt ?? conversation.lastMessageAt, useToday());
  const labelParts = [
    title,
    isOnline && t('common.online'),
    unreadCount > 0 && t('chats.unreadCount', { count: unreadCount }),
    preview.prefix + preview.text,
    preview.deliveryStatus && t(`chats.delivery.${preview.deliveryStatus}`),
    time,
    isMuted && t('chats.muted'),
    pinnedAt && t('chats.pinned'),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('chats.actions.menu') }]}
      onAccessibilityAction={onLongPress}
      disabled={isDisabled}
      onPress={() => router.navigate(`/chat/${id}`)}
      onLongPress={onLongPress}
      className="bg-surface active:bg-pressed"
    >
      <View className="min-h-[74px] flex-row items-center gap-3 px-4 py-2">
        <ConversationAvatar
          conversation={conversation}
          size={CHAT_AVATAR_SIZE}
          storyRing={storyRing === 'unseen' ? storyRing : undefined}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row items-center gap-1">
              <Text weight="semibold" numberOfLines={1} className="shrink">
                {title}
              </Text>
              {isMuted && <Icon name="notifications-off" size={14} tone="secondary" />}
            </View>
            <Text
              variant="footnote"
              tone={isEmphasized ? 'accent' : 'secondary'}
              weight={isEmphasized ? 'medium' : 'regular'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {time}
            </Text>
          </View>
          <View className="min-h-5 flex-row items-center gap-2">
            <ChatPreviewLine preview={preview} isEmphasized={isEmphasized} />
            {pinnedAt && <Icon name="pushpin" size={16} tone="secondary" />}
            <Badge count={unreadCount} variant={isMuted ? 'muted' : 'accent'} />
          </View>
        </View>
      </View>
      <Divider inset={CHAT_DIVIDER_INSET} />
    </Pressable>
  );
}
