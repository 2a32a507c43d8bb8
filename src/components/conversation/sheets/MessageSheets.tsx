import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/report/ReportSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmojiPicker } from '@/components/ui/EmojiPicker';
import { useChatState } from '@/hooks/chats/useChatState';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import type { ConversationProfile } from '@/services/conversations';
import type { Message } from '@/services/messages';
import type { MessageSheetType } from '@/store/conversationView';
import { findMessage } from '@/sync/thread';

import { EditGuard } from './EditGuard';
import { ForwardSheet } from './ForwardSheet';
import { MessageMenu } from './MessageMenu';
import { ReactionsSheet } from './ReactionsSheet';
import { ReadersSheet } from './ReadersSheet';
import { UnsentMessageMenu } from './UnsentMessageMenu';

/** True while `type` still applies: a message may be deleted or stored while its sheet is open. */
function isSheetApplicable(type: MessageSheetType, message: Message, isUnsent: boolean): boolean {
  if (type === 'unsentMenu') return isUnsent;
  if (message.isHidden) return false;
  return !message.deletedForAll || type === 'menu' || type === 'deleteForMe';
}

/** The sheets that act on one message. One at a time is open. */
export function MessageSheets({ conversation }: { conversation: ConversationProfile }) {
  const { viewStore } = useConversationView();
  const sheet = useViewState((state) => state.sheet);
  // The id outlives `sheet`, for the closing animation and the action that follows it.
  const [messageId, setMessageId] = useState(sheet?.messageId);
  if (sheet && sheet.messageId !== messageId) setMessageId(sheet.messageId);

  const entry = useChatState((state) =>
    state.outbox[conversation.id]?.find(({ message }) => message.id === messageId),
  );
  const storedMessage = useChatState((state) => {
    const thread = state.threads[conversation.id];
    return thread && messageId ? findMessage(thread, messageId) : undefined;
  });
  const message = storedMessage ?? entry?.message;

  const isObsolete = sheet && !(message && isSheetApplicable(sheet.type, message, !storedMessage));
  useEffect(() => {
    if (isObsolete) viewStore.setState({ sheet: null });
  }, [isObsolete, viewStore]);

  // Every edit starts from a message's menu.
  if (!messageId) return null;
  return (
    <>
      <EditGuard />
      {message && (
        <SheetsForMessage
          conversation={conversation}
          message={message}
          hasFailed={Boolean(entry?.errorCode)}
          openType={sheet?.type}
          onClose={() => viewStore.setState({ sheet: null })}
        />
      )}
    </>
  );
}

interface SheetsForMessageProps {
  conversation: ConversationProfile;
  message: Message;
  hasFailed: boolean;
  openType: MessageSheetType | undefined;
  onClose: () => void;
}

function SheetsForMessage({ conversation, hasFailed, openType, ...props }: SheetsForMessageProps) {
  const { t } = useTranslation();
  const { message, onClose } = props;
  const { toggleReaction, deleteMessage } = useMessageActions(message);
  const deletionScope = openType === 'deleteForEveryone' ? 'everyone' : 'me';

  return (
    <>
      <MessageMenu {...props} conversation={conversation} isOpen={openType === 'menu'} />
      <UnsentMessageMenu {...props} hasFailed={hasFailed} isOpen={openType === 'unsentMenu'} />
      <ReactionsSheet {...props} conversation={conversation} isOpen={openType === 'reactions'} />
      <ReadersSheet {...props} isOpen={openType === 'readers'} />
      <ForwardSheet {...props} isOpen={openType === 'forward'} />
      <EmojiPicker
        isOpen={openType === 'emojiPicker'}
        onClose={onClose}
        onSelect={toggleReaction}
      />
      <ReportSheet
        target={openType === 'report' ? { type: 'message', id: message.id } : null}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={openType === 'deleteForMe' || openType === 'deleteForEveryone'}
        onClose={onClose}
        onConfirm={() => deleteMessage(deletionScope)}
        title={t(`conversation.deletion.${deletionScope}.title`)}
        message={t(`conversation.deletion.${deletionScope}.message`)}
        confirmLabel={t('common.delete')}
        isDestructive
      />
    </>
  );
}
