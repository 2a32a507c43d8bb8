import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { DELIVERY_ICONS } from '@/components/chats/deliveryIcons';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useConversationField } from '@/hooks/conversation/useConversationView';
import { useThemeColors } from '@/hooks/useTheme';
import { i18n } from '@/locales';
import type { Message } from '@/services/messages';
import { isFrameless } from '@/utils/messageLayout';
import { formatClockTime } from '@/utils/messageTime';

import type { MessageContentProps } from './types';

const ICON_SIZE = 14;
const ICON_GAP = 3;
const CHARACTER_WIDTH = 6.6;

function getTimeText({ createdAt, editedAt }: Message): string {
  const time = formatClockTime(createdAt);
  return editedAt ? `${i18n.t('conversation.message.edited')} ${time}` : time;
}

/** The width of `MessageMeta` at the system's `fontScale`, to within a few points. */
export function estimateMetaWidth(
  { message, isOwn }: MessageContentProps,
  fontScale: number,
): number {
  const characterWidth = CHARACTER_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const iconCount = Number(isOwn) + Number(message.pinnedAt !== null);
  return getTimeText(message).length * characterWidth + iconCount * (ICON_SIZE + ICON_GAP);
}

function useDeliveryStatus({ message, entry, isOwn }: MessageContentProps) {
  const isSeen = useConversationField(
    ({ othersReadSequence }) => isOwn && message.sequenceNumber <= othersReadSequence,
  );
  if (entry) return entry.errorCode ? 'failed' : 'pending';
  if (!isOwn || message.deletedForAll) return null;
  return isSeen ? 'seen' : 'sent';
}

interface MessageMetaProps extends MessageContentProps {
  /** `overlay` positions itself in the corner of the picture that contains it. */
  variant?: 'inline' | 'overlay';
  /** Layout only. */
  style?: ViewStyle;
}

/** The time, the "edited" and pinned marks, and the delivery status. */
export function MessageMeta({ variant = 'inline', style, ...props }: MessageMetaProps) {
  const { message, isOwn, onLongPress } = props;
  const colors = useThemeColors();
  const status = useDeliveryStatus(props);
  const timeText = getTimeText(message);
  const inlineTone = isOwn && !isFrameless(message) ? 'onFillMuted' : 'secondary';
  const tone = variant === 'overlay' ? 'onMedia' : inlineTone;
  const descriptions = [
    isOwn ? i18n.t('common.you') : (message.senderName ?? i18n.t('common.deletedUser')),
    timeText,
    message.pinnedAt && i18n.t('chats.pinned'),
    status && i18n.t(`chats.delivery.${status}`),
  ];

  return (
    <Pressable
      role="button"
      aria-label={descriptions.filter(Boolean).join(', ')}
      accessibilityHint={i18n.t('conversation.message.options')}
      onPress={onLongPress}
      onLongPress={onLongPress}
      cssInterop={false}
      style={[
        styles.meta,
        variant === 'overlay' && [styles.overlay, { backgroundColor: colors.overlay }],
        style,
      ]}
    >
      {message.pinnedAt && <Icon name="pushpin" size={ICON_SIZE} tone={tone} />}
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {timeText}
      </Text>
      {status && (
        <View cssInterop={false} testID={`message-${status}`}>
          <Icon name={DELIVERY_ICONS[status]} size={ICON_SIZE} tone={tone} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  meta: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  overlay: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    borderRadius: 9999,
    paddingHorizontal: 8,
    paddingVertical: 2,
  },
});
