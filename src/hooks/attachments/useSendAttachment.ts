import { useTranslation } from 'react-i18next';

import { useSendMessage } from '@/hooks/conversation/useSendMessage';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { LocalMedia } from '@/services/media';
import { showToast } from '@/store/toast';

/** Like `useSendMessage`, for a file on this device with an optional caption. */
export function useSendAttachment(conversationId: string) {
  const { t } = useTranslation();
  const { attachments } = useAccountScope();
  const sendMessage = useSendMessage(conversationId);

  return async function sendAttachment(media: LocalMedia, caption?: string): Promise<boolean> {
    try {
      const attachment = await attachments.storeAttachment(media);
      const isQueued = await sendMessage({ kind: 'attachment', attachment, body: caption });
      if (!isQueued) await attachments.releaseAttachment(attachment);
      return isQueued;
    } catch {
      showToast(t('errors.storage_failed'));
      return false;
    }
  };
}
