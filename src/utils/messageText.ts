// One-line descriptions of messages and conversations, for previews, quotes and system lines.
import { i18n } from '@/locales';
import type { Conversation } from '@/services/conversations';
import type { Message } from '@/services/messages';
import type { UserSummary } from '@/services/users';

import { formatDuration } from './duration';

const MAX_PREVIEW_LENGTH = 300;

const KIND_ICONS = {
  text: null,
  system: null,
  image: 'image',
  video: 'videocam',
  file: 'document',
  voice: 'mic',
  location: 'location',
  sticker: 'happy',
} as const;

/** The reader, and the users whose names are known. */
export interface NameContext {
  userId: string;
  users: UserSummary[];
}

export interface MessagePreview {
  icon: (typeof KIND_ICONS)[Message['kind']] | 'ban-outline';
  text: string;
}

export function getUserName(user: Pick<UserSummary, 'displayName' | 'isDeleted'>): string {
  return user.isDeleted ? i18n.t('common.deletedUser') : user.displayName;
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? displayName;
}

export function getConversationTitle({ peer, name }: Pick<Conversation, 'peer' | 'name'>): string {
  return peer ? getUserName(peer) : (name ?? i18n.t('common.deletedUser'));
}

function getShortName(user: UserSummary): string {
  return user.isDeleted ? getUserName(user) : getFirstName(user.displayName);
}

/** Returns "You", the sender's full name, or "Deleted user". */
export function getSenderName({ senderId, senderName }: Message, ownUserId: string): string {
  return senderId === ownUserId
    ? i18n.t('common.you')
    : (senderName ?? i18n.t('common.deletedUser'));
}

/** Returns "You", the sender's first name, or "Deleted user". */
export function getSenderLabel(message: Message, { userId, users }: NameContext): string {
  if (message.senderId === userId) return i18n.t('common.you');
  const sender = users.find(({ id }) => id === message.senderId);
  if (sender) return getShortName(sender);
  return message.senderName ? getFirstName(message.senderName) : i18n.t('common.deletedUser');
}

function formatNames(userIds: string[], { userId, users }: NameContext): string {
  const otherNames = userIds
    .filter((id) => id !== userId)
    .map((id) => users.find((user) => user.id === id))
    .map((user) => (user ? getShortName(user) : i18n.t('chats.system.someone')));
  const names = userIds.includes(userId) ? [i18n.t('chats.system.you'), ...otherNames] : otherNames;
  const [first = '', second] = names;
  if (second === undefined) return first;
  if (names.length === 2) return i18n.t('chats.system.twoNames', { first, second });
  return i18n.t('chats.system.manyNames', { first, second, count: names.length - 2 });
}

/** Returns a line such as "Tomás added Priya", or an empty string for another kind of message. */
export function getSystemLineText(message: Message, context: NameContext): string {
  const event = message.systemEvent;
  if (!event) return '';
  const actor = getSenderLabel(message, context);
  switch (event.type) {
    case 'membersAdded':
    case 'memberRemoved':
    case 'ownershipTransferred':
      return i18n.t(`chats.system.${event.type}`, {
        actor,
        names: formatNames(event.userIds, context),
      });
    case 'roleChanged':
      return i18n.t(`chats.system.${event.role === 'member' ? 'demoted' : 'promoted'}`, {
        actor,
        names: formatNames(event.userIds, context),
      });
    case 'renamed':
      return i18n.t('chats.system.renamed', { actor, name: event.name });
    case 'sendSettingChanged':
      return i18n.t(`chats.system.${event.onlyAdminsSend ? 'onlyAdminsSend' : 'everyoneSends'}`, {
        actor,
      });
    default:
      return i18n.t(`chats.system.${event.type}`, { actor });
  }
}

/** Returns the start of `text` on one line. */
export function toSingleLine(text: string): string {
  return text.trim().slice(0, MAX_PREVIEW_LENGTH).replace(/\s+/g, ' ');
}

function getContentText(message: Message, context: NameContext): string {
  const { kind, body, media } = message;
  if (kind === 'system') return getSystemLineText(message, context);
  if (body) return toSingleLine(body);
  if (kind === 'text') return i18n.t('chats.preview.unavailable');
  if (kind === 'file' && media?.fileName) return media.fileName;
  if (kind === 'voice' && media?.durationSec) {
    const duration = formatDuration(media.durationSec);
    return i18n.t('chats.preview.voiceWithDuration', { duration });
  }
  return i18n.t(`chats.preview.${kind}`);
}

/** The preview of a deleted, hidden or collapsed message shows nothing of its content. */
export function getMessagePreview(message: Message, context: NameContext): MessagePreview {
  if (message.deletedForAll || message.isHidden) {
    return { icon: 'ban-outline', text: i18n.t('chats.preview.deleted') };
  }
  if (message.isCollapsed && message.kind !== 'system') {
    return { icon: 'ban-outline', text: i18n.t('chats.preview.collapsed') };
  }
  return { icon: KIND_ICONS[message.kind], text: getContentText(message, context) };
}
