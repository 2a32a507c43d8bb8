import { useUploadProgress } from '@/hooks/chats/useChatState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { showErrorToast } from '@/store/toast';
import type { OutboxEntry } from '@/sync/outboxEntry';

export interface AttachmentUpload {
  status: 'waiting' | 'uploading' | 'failed';
  /** From 0 to 1. */
  progress: number;
  cancelUpload: () => void;
  retryUpload: () => void;
}

function getStatus(entry: OutboxEntry, progress: number | undefined): AttachmentUpload['status'] {
  if (entry.errorCode) return 'failed';
  return progress === undefined && !entry.uploadedMediaId ? 'waiting' : 'uploading';
}

export function useAttachmentUpload(entry: OutboxEntry): AttachmentUpload {
  const { outbox } = useAccountScope().chats;
  const messageId = entry.message.id;
  const progress = useUploadProgress(messageId);

  return {
    status: getStatus(entry, progress),
    progress: entry.uploadedMediaId ? 1 : (progress ?? 0),
    cancelUpload: () => void outbox.discardMessage(messageId).catch(showErrorToast),
    retryUpload: () => void outbox.retryMessage(messageId).catch(showErrorToast),
  };
}
