import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useQuotedMessage } from '@/hooks/chats/useMessages';
import { useCollapsedState } from '@/hooks/conversation/useCollapsedState';
import { useConversationView } from '@/hooks/conversation/useConversationView';
import { useNameContext } from '@/hooks/conversation/useMembers';
import { useMessageNavigation } from '@/hooks/conversation/useMessageNavigation';
import { getMessagePreview, getSenderLabel, type MessagePreview } from '@/utils/messageText';

import { MessagePreviewText } from '../MessagePreviewText';

interface MessageQuoteProps {
  messageId: string;
  isOwn: boolean;
  onLongPress: () => void;
}

/** The message that a reply quotes. A tap jumps to it, or shows it if it is collapsed. */
export function MessageQuote({ messageId, isOwn, onLongPress }: MessageQuoteProps) {
  const { t } = useTranslation();
  const { jumpToMessage } = useMessageNavigation();
  const original = useQuotedMessage(useConversationView().conversationId, messageId);
  const nameContext = useNameContext(original);
  const { isCollapsed, revealMessage } = useCollapsedState(original);

  function getPreview(): MessagePreview {
    if (original === undefined) return { icon: null, text: t('conversation.message.loadingQuote') };
    if (original === null) return { icon: 'ban-outline', text: t('chats.preview.unavailable') };
    if (isCollapsed) return { icon: null, text: t('conversation.message.collapsed') };
    return getMessagePreview({ ...original, isCollapsed: false }, nameContext);
  }

  const accentTone = isOwn ? 'onFill' : 'accent';
  return (
    <Pressable
      role="button"
      testID="message-quote"
      accessibilityHint={t('conversation.message.quoteHint')}
      onPress={() =>
        isCollapsed ? revealMessage() : original !== null && jumpToMessage(messageId)
      }
      onLongPress={onLongPress}
      className={clsx(
        'mx-1.5 mt-1.5 min-h-11 min-w-32 flex-row overflow-hidden rounded-lg active:opacity-70',
        isOwn ? 'bg-accent-fill-deep' : 'bg-accent-tint',
      )}
    >
      <View className={clsx('w-[3px]', isOwn ? 'bg-on-fill' : 'bg-accent')} />
      <View className="shrink justify-center px-2 py-1">
        {original && !isCollapsed && (
          <Text variant="footnote" weight="semibold" tone={accentTone} numberOfLines={1}>
            {getSenderLabel(original, nameContext)}
          </Text>
        )}
        <MessagePreviewText preview={getPreview()} tone={isOwn ? 'onFill' : 'primary'} />
        {isCollapsed && (
          <Text variant="footnote" weight="semibold" tone={accentTone}>
            {t('conversation.message.show')}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
