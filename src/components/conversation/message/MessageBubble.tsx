import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { StoryQuote } from '@/components/story/StoryQuote';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SHADOWS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useTheme';
import type { Message } from '@/services/messages';
import { calculateAttachmentWidth } from '@/utils/attachmentLayout';
import type { MessageRowData } from '@/utils/conversationRows';
import { isFrameless } from '@/utils/messageLayout';

import { MessageQuote } from './MessageQuote';
import { SenderName } from './Sender';

const CORNER_RADIUS = 18;
const GROUPED_CORNER_RADIUS = 6;
const FRAME_WIDTH = 3;
const LONG_PRESS_DELAY_MS = 350;

function hasPicture({ kind, deletedForAll }: Message): boolean {
  return !deletedForAll && (kind === 'image' || kind === 'video');
}

/** The corners on the sender's side are small where the bubble meets another of its group. */
function getCornerStyle(row: MessageRowData, inset: number): ViewStyle {
  const topRadius = (row.isFirstInGroup ? CORNER_RADIUS : GROUPED_CORNER_RADIUS) - inset;
  const bottomRadius = (row.isLastInGroup ? CORNER_RADIUS : GROUPED_CORNER_RADIUS) - inset;
  const borderRadius = CORNER_RADIUS - inset;
  return row.isOwn
    ? { borderRadius, borderTopRightRadius: topRadius, borderBottomRightRadius: bottomRadius }
    : { borderRadius, borderTopLeftRadius: topRadius, borderBottomLeftRadius: bottomRadius };
}

interface MessageBubbleProps extends MessageRowData {
  hasSenderName: boolean;
  onLongPress: () => void;
  children: ReactNode;
}

/** The frame around a message's content, with its sender, forwarded label and quote. */
export function MessageBubble({
  hasSenderName,
  onLongPress,
  children,
  ...row
}: MessageBubbleProps) {
  const { message, isOwn } = row;
  const colors = useThemeColors();
  const hasFrame = !isFrameless(message);
  const frameStyle = hasFrame && [
    styles.frame,
    getCornerStyle(row, 0),
    { backgroundColor: isOwn ? colors.accentFill : colors.bubbleIncoming },
  ];
  const hasHeader = hasSenderName || message.isForwarded || message.replyToId !== null;
  const isEdgeToEdge = hasPicture(message) || message.kind === 'location';

  const content = (
    <>
      {hasSenderName && <SenderName message={message} />}
      {message.isForwarded && <ForwardedLabel isOnFill={isOwn && hasFrame} />}
      {message.replyToId && (
        <MessageQuote messageId={message.replyToId} isOwn={isOwn} onLongPress={onLongPress} />
      )}
      {message.storyId && (
        <View className="mx-1.5 mt-1.5">
          <StoryQuote storyId={message.storyId} isOutgoing={isOwn} />
        </View>
      )}
      {hasHeader && isEdgeToEdge && <View className="h-1" />}
      {children}
    </>
  );

  return (
    <Pressable
      // Screen readers reach the controls inside, and open the menu from the time.
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress}
      cssInterop={false}
      style={({ pressed }) => [styles.bubble, frameStyle, pressed && styles.pressed]}
    >
      {isEdgeToEdge ? <ClippedContent row={row}>{content}</ClippedContent> : content}
    </Pressable>
  );
}

/** Rounds the corners of a picture or a map, which reaches the frame. */
function ClippedContent({ row, children }: { row: MessageRowData; children: ReactNode }) {
  const pictureWidth = calculateAttachmentWidth(useWindowDimensions().width);
  // A caption or quote wraps to the width of the picture.
  const maxWidth = hasPicture(row.message) ? pictureWidth : undefined;
  return (
    <View style={[getCornerStyle(row, FRAME_WIDTH), { overflow: 'hidden', maxWidth }]}>
      {children}
    </View>
  );
}

function ForwardedLabel({ isOnFill }: { isOnFill: boolean }) {
  const { t } = useTranslation();
  const tone = isOnFill ? 'onFillMuted' : 'secondary';
  return (
    <View className="flex-row items-center gap-1 px-[9px] pt-1">
      <Icon name="arrow-redo" size={12} tone={tone} />
      <Text variant="caption" tone={tone}>
        {t('conversation.message.forwarded')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%' },
  frame: { padding: FRAME_WIDTH, boxShadow: SHADOWS.bubble },
  pressed: { opacity: 0.8 },
});
