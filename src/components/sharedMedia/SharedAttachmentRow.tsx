import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FileAttachment } from '@/components/attachments/FileAttachment';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { SharedMessage } from '@/hooks/groups/useSharedMedia';
import { useAccountScope } from '@/hooks/useAccountScope';

import { describeSharedMessage } from './describeSharedMessage';
import { SharedVoiceNote } from './SharedVoiceNote';

export function SharedAttachmentRow({ message }: { message: SharedMessage }) {
  const { t } = useTranslation();
  const description = describeSharedMessage(message, useAccountScope().userId);

  return (
    <View>
      <View className="flex-row items-end gap-2 py-3 pe-2 ps-4">
        <View className="flex-1 gap-1.5">
          <Text variant="footnote" weight="medium" tone="secondary" numberOfLines={1}>
            {t('groups.sharedMedia.caption', description)}
          </Text>
          {message.kind === 'voice' ? (
            <SharedVoiceNote message={message} />
          ) : (
            <FileAttachment media={message.media} isOutgoing={false} />
          )}
        </View>
        <IconButton
          icon="chatbubble-outline"
          iconSize={20}
          accessibilityLabel={t('groups.sharedMedia.showInChat', description)}
          onPress={() => router.navigate(`/chat/${message.conversationId}?messageId=${message.id}`)}
        />
      </View>
      <Divider inset={16} />
    </View>
  );
}
