import type { TransferControl } from '@/components/media/describeDownload';
import type { AttachmentUpload } from '@/hooks/attachments/useAttachmentUpload';
import { i18n } from '@/locales';
import type { Attachment } from '@/services/media';
import { formatBytes } from '@/utils/fileSize';

export function describeUpload(attachment: Attachment, upload: AttachmentUpload): TransferControl {
  const name = attachment.fileName ?? i18n.t(`media.kindNames.${attachment.kind}`);
  const size = formatBytes(attachment.bytes);
  if (upload.status === 'failed') {
    return {
      icon: 'refresh',
      label: size,
      accessibilityLabel: i18n.t('media.retryUpload', { name }),
      onPress: upload.retryUpload,
    };
  }

  const sent = formatBytes(attachment.bytes * upload.progress);
  return {
    icon: 'close',
    label: upload.status === 'waiting' ? size : i18n.t('media.uploadProgress', { sent, size }),
    progress: upload.progress,
    accessibilityLabel: i18n.t('media.cancelUpload', { name }),
    onPress: upload.cancelUpload,
  };
}
