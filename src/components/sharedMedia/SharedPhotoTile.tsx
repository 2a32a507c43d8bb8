import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SharedMessage } from '@/hooks/groups/useSharedMedia';
import { useAccountScope } from '@/hooks/useAccountScope';
import { formatDuration } from '@/utils/duration';

import { describeSharedMessage } from './describeSharedMessage';

interface SharedPhotoTileProps {
  message: SharedMessage;
  onOpen: (messageId: string) => void;
}

/** A square as wide as its parent. */
export function SharedPhotoTile({ message, onOpen }: SharedPhotoTileProps) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const isVideo = message.kind === 'video';
  const labelKey = isVideo ? 'groups.sharedMedia.video' : 'groups.sharedMedia.photo';

  return (
    <Pressable
      role="button"
      aria-label={t(labelKey, describeSharedMessage(message, userId))}
      onPress={() => onOpen(message.id)}
      className="aspect-square w-full bg-skeleton active:opacity-70"
    >
      <MediaImage media={message.media} resolution="thumbnail" />
      {isVideo && (
        <View className="absolute bottom-1 left-1 flex-row items-center gap-0.5 rounded-full bg-overlay px-1.5">
          <Icon name="play" size={10} tone="onMedia" />
          <Text variant="micro" weight="semibold" tone="onMedia" allowFontScaling={false}>
            {formatDuration(message.media.durationSec ?? 0)}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
