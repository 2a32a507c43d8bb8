import { useAccountScope } from '@/hooks/useAccountScope';
import { showErrorToast } from '@/store/toast';
import type { OutgoingContent } from '@/sync/outboxEntry';
import { findMessage, isTombstone } from '@/sync/thread';
import { triggerHaptic } from '@/utils/haptics';

type ComposedContent = Exclude<OutgoingContent, { kind: 'forward' }>;

/**
 * Returns a function that queues a message of any kind, as the draft's reply if there is one. It
 * resolves with false, after a toast, if the message could not be stored on the device.
 */
export function useSendMessage(
  conversationId: string,
): (content: ComposedContent) => Promise<boolean> {
  const { store, cache, outbox, actions } = useAccountScope().chats;

  function getReplyToId(): string | null {
    const replyToId = store.getState().drafts[conversationId]?.replyToId;
    const thread = cache.getThread(conversationId);
    if (!replyToId) return null;
    const original = thread && findMessage(thread, replyToId);
    return original === null || (original && isTombstone(original)) ? null : replyToId;
  }

  return async (content) => {
    try {
      await outbox.enqueueMessage(conversationId, { ...content, replyToId: getReplyToId() });
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    triggerHaptic('light');
    const text = store.getState().drafts[conversationId]?.text ?? '';
    actions.setDraft(conversationId, { text });
    return true;
  };
}
