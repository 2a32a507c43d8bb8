import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { usePinnedMessages } from '@/hooks/chats/useMessages';
import { useNameContext } from '@/hooks/conversation/useMembers';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import { useMessageNavigation } from '@/hooks/conversation/useMessageNavigation';
import type { ConversationProfile } from '@/services/conversations';
import type { Message } from '@/services/messages';
import { canPinIn } from '@/utils/messagePermissions';
import { getMessagePreview } from '@/utils/messageText';

import { MessagePreviewText } from './MessagePreviewText';

/** Shows one pinned message. A tap jumps to it, and the banner moves on to the next. */
export function PinnedBanner({ conversation }: { conversation: ConversationProfile }) {
  const { t } = useTranslation();
  const { jumpToMessage } = useMessageNavigation();
  const messages = usePinnedMessages(conversation.id);
  const [tapCount, setTapCount] = useState(0);
  const index = tapCount % messages.length;
  const message = messages[index];
  const nameContext = useNameContext(message);

  if (!message) return null;
  const title = t(`conversation.pinned.${messages.length > 1 ? 'titleWithPosition' : 'title'}`, {
    position: index + 1,
    count: messages.length,
  });

  return (
    <View testID="pinned-banner">
      <View className="flex-row items-center pe-1">
        <Pressable
          role="button"
          onPress={() => {
            void jumpToMessage(message.id);
            setTapCount(tapCount + 1);
          }}
          className="min-h-12 flex-1 flex-row items-center gap-3 px-4 py-1.5 active:opacity-60"
        >
          <Icon name="pushpin" size={18} tone="accent" />
          <View className="flex-1">
            <Text
              variant="footnote"
              weight="semibold"
              tone="accent"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
            <MessagePreviewText
              preview={getMessagePreview(message, nameContext)}
              tone="primary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            />
          </View>
        </Pressable>
        {canPinIn(conversation) && <UnpinButton message={message} />}
      </View>
      <Divider />
    </View>
  );
}

function UnpinButton({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { togglePin } = useMessageActions(message);
  return (
    <IconButton
      icon="close"
      iconSize={20}
      tone="secondary"
      accessibilityLabel={t('conversation.pinned.unpin')}
      onPress={togglePin}
    />
  );
}
