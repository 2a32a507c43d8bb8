import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSortedConversations } from '@/hooks/chats/useChatList';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Message } from '@/services/messages';
import { showToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

/** The chats to which the user can forward `source`, and the selection among them. */
export function useForwardMessage(source: Message, onForwarded: () => void) {
  const { t } = useTranslation();
  const { outbox } = useAccountScope().chats;
  const conversations = useSortedConversations();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const deselect = (id: string) => setSelectedIds((ids) => ids.filter((other) => other !== id));

  const { mutate, isPending } = useMutation({
    async mutationFn(conversationIds: string[]) {
      for (const conversationId of conversationIds) {
        await outbox.enqueueMessage(conversationId, { kind: 'forward', source });
        // After a failure, a second attempt covers only the remaining chats.
        deselect(conversationId);
      }
    },
    onSuccess(_result, conversationIds) {
      triggerHaptic('light');
      showToast(t('conversation.forward.done', { count: conversationIds.length }));
      onForwarded();
    },
  });

  return {
    conversations: conversations.filter(({ sendRestriction }) => sendRestriction === null),
    selectedIds,
    isPending,
    toggleConversation(id: string): void {
      if (selectedIds.includes(id)) deselect(id);
      else setSelectedIds([...selectedIds, id]);
    },
    forwardMessage: () => mutate(selectedIds),
  };
}
