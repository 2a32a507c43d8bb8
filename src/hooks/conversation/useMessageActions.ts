import { setStringAsync } from 'expo-clipboard';

import { useAccountScope } from '@/hooks/useAccountScope';
import { i18n } from '@/locales';
import type { DeletionScope, Message } from '@/services/messages';
import type { MessageSheetType } from '@/store/conversationView';
import { showToast } from '@/store/toast';
import { getErrorText } from '@/utils/errors';
import { triggerHaptic } from '@/utils/haptics';

import { useConversationView } from './useConversationView';

function reportFailure(request: Promise<unknown>): void {
  request.catch((error: unknown) => showToast(getErrorText(error)));
}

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

  return {
    ownEmoji,
    openSheet(type: MessageSheetType): void {
      viewStore.setState({ sheet: { type, messageId } });
    },
    startReply(): void {
      const text = chats.store.getState().drafts[conversationId]?.text ?? '';
      chats.actions.setDraft(conversationId, { text, replyToId: messageId });
      viewStore.setState({ edit: null, searchText: null });
      focusComposer();
    },
    startEdit(): void {
      viewStore.setState({ edit: { messageId, text: message.body ?? '' }, searchText: null });
      focusComposer();
    },
    copyText(): void {
      reportFailure(
        setStringAsync(message.body ?? '').then(() => showToast(i18n.t('common.copied'))),
      );
    },
    /** Choosing the user's current reaction removes it. */
    toggleReaction(emoji: string): void {
      triggerHaptic('light');
      reportFailure(chats.actions.setReaction(messageId, emoji === ownEmoji ? null : emoji));
    },
    togglePin(): void {
      reportFailure(chats.actions.setMessagePinned(messageId, message.pinnedAt === null));
    },
    deleteMessage(scope: DeletionScope): void {
      reportFailure(chats.actions.deleteMessage(messageId, scope));
    },
    retryUnsent(): void {
      reportFailure(chats.outbox.retryMessage(messageId));
    },
    discardUnsent(): void {
      reportFailure(chats.outbox.discardMessage(messageId));
    },
  };
}
