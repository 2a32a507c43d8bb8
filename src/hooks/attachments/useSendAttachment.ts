import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { Attachment, LocalMedia } from '@/services/media';
import { showToast } from '@/store/toast';

interface AttachmentText {
  body?: string;
  replyToId?: string | null;
}

/** Returns a function that queues a file. If the phone cannot store it, it says so and is false. */
export function useSendAttachment(conversationId: string) {
  const { t } = useTranslation();
  const { attachments, chats } = useAccountScope();

  return async function sendAttachment(media: LocalMedia, text: AttachmentText): Promise<boolean> {
    let attachment: Attachment | undefined;
    try {
      attachment = await attachments.storeAttachment(media);
      await chats.outbox.enqueueMessage(conversationId, {
        kind: 'attachment',
        attachment,
        ...text,
      });
      return true;
    } catch {
      showToast(t('errors.storage_failed'));
      if (attachment) void attachments.releaseAttachment(attachment).catch(() => undefined);
      return false;
    }
  };
}
