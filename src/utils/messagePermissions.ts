// What the server lets the user do with a stored message. The menu offers nothing else.
import { MESSAGE_CHANGE_WINDOW_SECONDS } from '@/constants/limits.generated';
import type { Conversation } from '@/services/conversations';
import type { Message } from '@/services/messages';

type Access = Pick<Conversation, 'type' | 'role' | 'sendRestriction'>;

function isGroupAdmin({ type, role, sendRestriction }: Access): boolean {
  return type === 'group' && role !== 'member' && sendRestriction !== 'notMember';
}

export function canReactIn({ sendRestriction }: Access): boolean {
  return sendRestriction === null || sendRestriction === 'adminsOnly';
}

export function canPinIn(access: Access): boolean {
  return canReactIn(access) && (access.type === 'direct' || isGroupAdmin(access));
}

export function getMessagePermissions(
  message: Message,
  access: Access,
  { userId, serverTime }: { userId: string; serverTime: number },
) {
  const hasContent = !message.deletedForAll;
  const isOwn = message.senderId === userId;
  const ageSeconds = (serverTime - Date.parse(message.createdAt)) / 1000;
  const isOwnAndRecent = isOwn && ageSeconds <= MESSAGE_CHANGE_WINDOW_SECONDS;
  const canSend = access.sendRestriction === null;
  const isMember = access.sendRestriction !== 'notMember';

  return {
    canReact: hasContent && canReactIn(access),
    canReply: hasContent && canSend,
    canCopy: Boolean(message.body),
    canForward: hasContent,
    canEdit: hasContent && canSend && isOwnAndRecent && message.kind === 'text',
    canPin: hasContent && canPinIn(access),
    canListReaders: hasContent && isOwn && isMember && access.type === 'group',
    canReport: hasContent && !isOwn,
    canDeleteForEveryone: hasContent && isMember && (isOwnAndRecent || isGroupAdmin(access)),
  };
}
