import { useAccountScope } from '@/hooks/useAccountScope';
import type { DeletionScope, Message } from '@/services/messages';
import { copyToClipboard } from '@/store/clipboard';
import { confirmEndOfEdit, type MessageSheetType } from '@/store/conversationView';
import { showErrorToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

import { useConversationView } from './useConversationView';

/** What the user can do with one message. It subscribes to nothing, and a failure is a toast. */
export function useMessageActions(message: Message) {
  const { userId, chats } = useAccountScope();
  const { conversationId, viewStore, inputRef } = useConversationView();
  const { id: messageId } = message;
  const ownEmoji = message.reactions.find((reaction) => reaction.userId === userId)?.emoji;

  function focusComposer(): void {
    // The composer replaces the search bar in the next render.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function showReplyComposer(): void {
    const text = chats.store.getState().drafts[conversationId]?.text ?? '';
    chats.actions.setDraft(conversationId, { text, replyToId: messageId });
    viewStore.setState({ edit: null, searchText: null });
    focusComposer();
  }

  function showEditComposer(): void {
    const text = message.body ?? '';
    viewStore.setState({ edit: { messageId, text, originalText: text }, searchText: null });
    focusComposer();
  }

  return {
    ownEmoji,
    openSheet(type: MessageSheetType): void {
      viewStore.setState({ sheet: { type, messageId } });
    },
    startReply: () => confirmEndOfEdit(viewStore, showReplyComposer),
    startEdit: () => confirmEndOfEdit(viewStore, showEditComposer),
    copyText(): void {
      void copyToClipboard(message.body ?? '');
    },
    /** Choosing the user's current reaction removes it. */
    toggleReaction(emoji: string): void {
      triggerHaptic('light');
      chats.actions.setReaction(messageId, emoji === ownEmoji ? null : emoji).catch(showErrorToast);
    },
    togglePin(): void {
      chats.actions.setMessagePinned(messageId, message.pinnedAt === null).catch(showErrorToast);
    },
    deleteMessage(scope: DeletionScope): void {
      chats.actions.deleteMessage(messageId, scope).catch(showErrorToast);
    },
    retryUnsent(): void {
      chats.outbox.retryMessage(messageId).catch(showErrorToast);
    },
    discardUnsent(): void {
      chats.outbox.discardMessage(messageId).catch(showErrorToast);
    },
  };
}
