import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MessageMeta } from '@/components/conversation/message/MessageMeta';
import { MessagePlaceholder } from '@/components/conversation/message/MessagePlaceholder';
import type { MessageContentProps } from '@/components/conversation/message/types';

import { StickerImage } from './StickerImage';

const STICKER_SIZE = 136;

export function StickerMessage(props: MessageContentProps) {
  const { t } = useTranslation();
  const { message, isOwn, onLongPress } = props;
  const { sticker } = message;

  if (!sticker) return <MessagePlaceholder {...props} />;
  return (
    <View className={isOwn ? 'items-end' : 'items-start'}>
      <Pressable
        role="link"
        aria-label={t('stickers.messageLabel', { label: sticker.label })}
        accessibilityHint={t('stickers.messageHint')}
        onPress={() => router.navigate(`/stickers/${sticker.packId}`)}
        onLongPress={onLongPress}
        className="active:opacity-70"
      >
        <StickerImage sticker={sticker} size={STICKER_SIZE} />
      </Pressable>
      <View className="px-2 pb-0.5">
        <MessageMeta {...props} />
      </View>
    </View>
  );
}
