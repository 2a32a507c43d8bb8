import type { Message } from '@/services/messages';
import { formatChatTime } from '@/utils/chatTime';
import { getSenderName } from '@/utils/messageText';

/** Returns who shared `message`, and when. */
export function describeSharedMessage(message: Message, ownUserId: string) {
  return {
    name: getSenderName(message, ownUserId),
    date: formatChatTime(message.createdAt),
  };
}
