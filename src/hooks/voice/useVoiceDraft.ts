import { useRef } from 'react';
import { useStore } from 'zustand';

import { useSendMessage } from '@/hooks/conversation/useSendMessage';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Attachment } from '@/services/media';

/** The stopped recording of a conversation, which outlives the screen and a restart. */
export function useVoiceDraft(conversationId: string) {
  const { attachments, voice } = useAccountScope();
  const sendMessage = useSendMessage(conversationId);
  const draft = useStore(voice.drafts, (drafts) => drafts[conversationId]);
  const isBusyRef = useRef(false);

  /** Ends the draft if `consumeAttachment` resolves to true. A second tap meanwhile is ignored. */
  async function endDraft(consumeAttachment: (attachment: Attachment) => Promise<boolean>) {
    if (!draft || isBusyRef.current) return;
    isBusyRef.current = true;
    voice.player.stopPlayback(draft.fileKey);
    if (await consumeAttachment(draft)) await voice.setDraft(conversationId, undefined);
    isBusyRef.current = false;
  }

  return {
    draft,
    sendDraft: () => endDraft((attachment) => sendMessage({ kind: 'attachment', attachment })),
    discardDraft: () =>
      endDraft(async (attachment) => {
        await attachments.releaseAttachment(attachment).catch(() => {});
        return true;
      }),
  };
}
