import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useQuotedMessage } from '@/hooks/chats/useMessages';
import { useConversationView } from '@/hooks/conversation/useConversationView';
import { useNameContext } from '@/hooks/conversation/useMembers';
import { getMessagePreview, getSenderLabel } from '@/utils/messageText';

import { MessagePreviewText } from '../MessagePreviewText';

interface ComposerQuoteProps {
  mode: 'reply' | 'edit';
  messageId: string;
  /** Also called when the message is deleted. */
  onCancel: () => void;
}

/** The message that the user is replying to or editing, above the input. */
export function ComposerQuote({ mode, messageId, onCancel }: ComposerQuoteProps) {
  const { t } = useTranslation();
  const message = useQuotedMessage(useConversationView().conversationId, messageId);
  const nameContext = useNameContext(message);

  const isGone = message === null || message?.deletedForAll;
  const cancel = useEffectEvent(onCancel);
  useEffect(() => {
    if (isGone) cancel();
  }, [isGone]);

  function getTitle(): string {
    if (mode === 'edit') return t('conversation.composer.editing');
    if (!message) return t('conversation.actions.reply');
    if (message.senderId === nameContext.userId) return t('conversation.composer.replyingToSelf');
    return t('conversation.composer.replyingTo', { name: getSenderLabel(message, nameContext) });
  }

  return (
    <View testID="composer-quote" className="flex-row items-center gap-1 px-1.5 pt-1.5">
      <View className="w-11 items-center">
        <Icon name={mode === 'edit' ? 'create-outline' : 'arrow-undo-outline'} tone="accent" />
      </View>
      <View className="my-1 w-[3px] self-stretch rounded-full bg-accent" />
      <View className="flex-1 ps-1">
        <Text variant="footnote" weight="semibold" tone="accent" numberOfLines={1}>
          {getTitle()}
        </Text>
        {message && (
          <MessagePreviewText preview={getMessagePreview(message, nameContext)} tone="secondary" />
        )}
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        tone="secondary"
        accessibilityLabel={t(
          `conversation.composer.${mode === 'edit' ? 'cancelEdit' : 'cancelReply'}`,
        )}
        onPress={onCancel}
      />
    </View>
  );
}
