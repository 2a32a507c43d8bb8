import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { Conversation } from '@/services/conversations';
import type { Message } from '@/services/messages';
import type { OutboxEntry } from '@/sync/outboxEntry';
import { isTombstone } from '@/sync/thread';
import {
  getMessagePreview,
  getSenderLabel,
  type MessagePreview,
  toSingleLine,
} from '@/utils/messageText';

import { useChatState } from './useChatState';
import { useTypingText } from './useTypingText';

export type DeliveryStatus = 'pending' | 'failed' | 'sent' | 'seen';

/** The second line of a row in the chats list. */
export interface ChatPreview extends MessagePreview {
  variant: 'message' | 'typing' | 'draft';
  /** "Draft: ", or the sender's name in a group. */
  prefix: string;
  deliveryStatus: DeliveryStatus | null;
  /** Set when the preview shows an unsent message. */
  queuedAt?: string;
}

const EMPTY_PREVIEW = { icon: null, prefix: '', deliveryStatus: null } as const;

/** A failed message takes priority, so that it is not overlooked behind later ones. */
function selectPreviewEntry(entries: OutboxEntry[] = []): OutboxEntry | undefined {
  return entries.find(({ errorCode }) => errorCode) ?? entries.at(-1);
}

function describeEntry({ message, attachment }: OutboxEntry): Message {
  const isNamedFile = attachment?.kind === 'file' && !message.body;
  return isNamedFile ? { ...message, body: attachment.fileName ?? null } : message;
}

export function useChatPreview(conversation: Conversation): ChatPreview {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const { id, type, lastMessage, lastMessageUsers, othersReadSequence } = conversation;
  const typingText = useTypingText(conversation);
  // The open chat covers its row, which therefore does not follow each keystroke and send.
  const draft = useChatState((state) =>
    state.activeConversationId === id ? undefined : state.drafts[id],
  );
  const draftText = toSingleLine(draft?.text ?? '');
  // A chat without a composer offers no way to send or clear its draft.
  const hasDraft = draftText !== '' && conversation.sendRestriction === null;
  const entry = useChatState((state) =>
    state.activeConversationId === id ? undefined : selectPreviewEntry(state.outbox[id]),
  );

  function getDeliveryStatus({ sequenceNumber }: Message): DeliveryStatus {
    if (entry) return entry.errorCode ? 'failed' : 'pending';
    return sequenceNumber <= othersReadSequence ? 'seen' : 'sent';
  }

  if (typingText) return { ...EMPTY_PREVIEW, variant: 'typing', text: typingText };
  if (hasDraft && conversation.unreadCount === 0 && !entry?.errorCode) {
    return { ...EMPTY_PREVIEW, variant: 'draft', prefix: t('chats.draftPrefix'), text: draftText };
  }
  const message = entry ? describeEntry(entry) : lastMessage;
  if (!message) return { ...EMPTY_PREVIEW, variant: 'message', text: t('chats.noMessages') };

  const context = { userId, users: lastMessageUsers };
  const hasContent = message.kind !== 'system' && !isTombstone(message) && !message.isCollapsed;
  const isOwn = message.senderId === userId;
  const senderPrefix = t('chats.senderPrefix', { name: getSenderLabel(message, context) });
  return {
    ...getMessagePreview(message, context),
    variant: 'message',
    queuedAt: entry?.message.createdAt,
    prefix: hasContent && type === 'group' ? senderPrefix : '',
    deliveryStatus:
      hasContent && isOwn && (entry || type === 'direct') ? getDeliveryStatus(message) : null,
  };
}
