import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useConversation } from '@/hooks/chats/useChatState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Message } from '@/services/messages';
import { formatChatTime } from '@/utils/chatTime';
import { getConversationTitle, getMessagePreview, getSenderLabel } from '@/utils/messageText';
import { createSnippet } from '@/utils/search';

import { CHAT_AVATAR_SIZE, CHAT_DIVIDER_INSET } from './ChatRow';
import { ConversationAvatar } from './ConversationAvatar';

interface MessageResultRowProps {
  message: Message;
  query: string;
}

export function MessageResultRow({ message, query }: MessageResultRowProps) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const conversation = useConversation(message.conversationId);
  if (!conversation) return null;

  const context = { userId, users: [] };
  const text = message.body ?? getMessagePreview(message, context).text;
  const { before, match, after } = createSnippet(text, query);
  const isSenderNamed = conversation.type === 'group' || message.senderId === userId;

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/chat/${conversation.id}?messageId=${message.id}`)}
      className="active:bg-pressed"
    >
      <View className="min-h-[74px] flex-row items-center gap-3 px-4 py-2">
        <ConversationAvatar conversation={conversation} size={CHAT_AVATAR_SIZE} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text weight="semibold" numberOfLines={1} className="flex-1">
              {getConversationTitle(conversation)}
            </Text>
            <Text
              variant="footnote"
              tone="secondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatChatTime(message.createdAt)}
            </Text>
          </View>
          <Text variant="subhead" tone="secondary" numberOfLines={2}>
            {isSenderNamed && t('chats.senderPrefix', { name: getSenderLabel(message, context) })}
            {before}
            <Text weight="semibold" tone="primary">
              {match}
            </Text>
            {after}
          </Text>
        </View>
      </View>
      <Divider inset={CHAT_DIVIDER_INSET} />
    </Pressable>
  );
}
