import { i18n } from '@/locales';
import type { Message } from '@/services/messages';
import { formatChatTime } from '@/utils/chatTime';

/** Returns who shared `message`, and when. */
export function describeSharedMessage(message: Message, ownUserId: string) {
  const otherName = message.senderName ?? i18n.t('common.deletedUser');
  return {
    name: message.senderId === ownUserId ? i18n.t('common.you') : otherName,
    date: formatChatTime(message.createdAt),
  };
}
