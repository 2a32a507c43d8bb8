import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { MAX_MESSAGE_LENGTH } from '@/constants/limits.generated';
import { useDraft } from '@/hooks/chats/useChatState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { findMentionedUserIds } from '@/utils/mentions';
import { exceedsLengthLimit } from '@/utils/validation';

import { useConversationView, useViewState } from './useConversationView';
import { useOtherMembers } from './useMembers';
import { useSendMessage } from './useSendMessage';

/** The composer's text, which is the draft or the message being edited, and its submission. */
export function useComposer() {
  const { chats, presence } = useAccountScope();
  const { conversationId, isGroup, viewStore } = useConversationView();
  const draft = useDraft(conversationId);
  const edit = useViewState((state) => state.edit);
  const otherMembers = useOtherMembers();
  const sendMessage = useSendMessage(conversationId);
  const isSendingRef = useRef(false);

  const text = edit?.text ?? draft?.text ?? '';
  const body = text.trim();
  const isTooLong = exceedsLengthLimit(body, MAX_MESSAGE_LENGTH);
  const mentionableUsers = isGroup ? otherMembers : [];
  const getTextFields = () => ({
    body,
    mentionedUserIds: findMentionedUserIds(body, mentionableUsers),
  });

  const editMutation = useMutation({
    mutationFn: (messageId: string) => chats.actions.editMessage(messageId, getTextFields()),
    onSuccess: () => viewStore.setState({ edit: null }),
  });

  function setDraftText(draftText: string): void {
    const replyToId = chats.store.getState().drafts[conversationId]?.replyToId;
    chats.actions.setDraft(conversationId, { text: draftText, replyToId });
    presence.reportTyping(conversationId, draftText !== '');
  }

  async function sendDraft(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    if (await sendMessage({ kind: 'text', ...getTextFields() })) {
      // Whatever was typed while the message was written to storage starts the next one.
      const currentText = chats.store.getState().drafts[conversationId]?.text ?? '';
      setDraftText(currentText.startsWith(text) ? currentText.slice(text.length) : '');
    }
    isSendingRef.current = false;
  }

  return {
    text,
    mentionableUsers,
    isTooLong,
    canSubmit: body !== '' && !isTooLong,
    isSaving: editMutation.isPending,
    replyToId: edit ? null : (draft?.replyToId ?? null),
    editedMessageId: edit?.messageId ?? null,
    changeText(newText: string): void {
      if (edit) viewStore.setState({ edit: { ...edit, text: newText } });
      else setDraftText(newText);
    },
    submitText(): void {
      if (edit) editMutation.mutate(edit.messageId);
      else void sendDraft();
    },
    cancelEdit: () => viewStore.setState({ edit: null }),
    cancelReply: () => chats.actions.setDraft(conversationId, { text }),
  };
}
