import type { MessageRowData } from '@/utils/conversationRows';

/** The props of each kind's content, and of `MessageText` and `MessageMeta`. */
export interface MessageContentProps extends Pick<MessageRowData, 'message' | 'entry' | 'isOwn'> {
  /** Opens the message's menu. Pass it to every `Pressable` inside the content. */
  onLongPress: () => void;
}
