import { useState } from 'react';

import type { LocalMedia } from '@/services/media';

import { useSendAttachment } from './useSendAttachment';

export interface AttachmentDraft {
  media: LocalMedia;
  caption: string;
}

/** The picked files of one conversation, from picking until they are in the outbox. */
export function useAttachmentDrafts(conversationId: string) {
  const sendAttachment = useSendAttachment(conversationId);
  const [drafts, setDrafts] = useState<AttachmentDraft[]>([]);
  const [isSending, setIsSending] = useState(false);

  /** Queues `selection` in order, and returns the drafts that could not be queued. */
  async function enqueueDrafts(selection: AttachmentDraft[]): Promise<AttachmentDraft[]> {
    setIsSending(true);
    let sentCount = 0;
    for (const { media, caption } of selection) {
      if (!(await sendAttachment(media, caption))) break;
      sentCount += 1;
    }
    setIsSending(false);
    return selection.slice(sentCount);
  }

  return {
    drafts,
    isSending,
    setDrafts,
    previewMedia: (files: LocalMedia[]) => setDrafts(files.map(createDraft)),
    sendDrafts: async () => setDrafts(await enqueueDrafts(drafts)),
    sendDocuments: (files: LocalMedia[]) => enqueueDrafts(files.map(createDraft)),
  };
}

function createDraft(media: LocalMedia): AttachmentDraft {
  return { media, caption: '' };
}
