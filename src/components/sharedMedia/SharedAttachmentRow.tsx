import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { SharedMessage } from '@/hooks/groups/useSharedMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import { formatDuration } from '@/utils/duration';

import { describeSharedMessage } from './describeSharedMessage';

export function SharedAttachmentRow({ message }: { message: SharedMessage }) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const { fileName, durationSec } = message.media;
  const isVoice = message.kind === 'voice';

  return (
    <ListRow
      title={isVoice ? formatDuration(durationSec ?? 0) : (fileName ?? '')}
      subtitle={t('groups.sharedMedia.caption', describeSharedMessage(message, userId))}
      avatar={
        <View className="size-11 items-center justify-center rounded-xl bg-accent-tint">
          <Icon name={isVoice ? 'mic' : 'document-text'} tone="accent" />
        </View>
      }
      onPress={() => router.push(`/chat/${message.conversationId}?messageId=${message.id}`)}
    />
  );
}
