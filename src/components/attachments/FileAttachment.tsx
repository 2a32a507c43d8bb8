import { useTranslation } from 'react-i18next';

import { describeDownload, type TransferControl } from '@/components/media/describeDownload';
import { useAttachmentUpload } from '@/hooks/attachments/useAttachmentUpload';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import type { Attachment, Media } from '@/services/media';
import type { OutboxEntry } from '@/sync/outboxEntry';
import { formatBytes } from '@/utils/fileSize';

import { describeUpload } from './describeUpload';
import { FileRow } from './FileRow';

interface FileAttachmentProps {
  media: Media;
  isOutgoing: boolean;
  onLongPress?: () => void;
}

export function FileAttachment({ media, ...rowProps }: FileAttachmentProps) {
  const { t } = useTranslation();
  const download = useOpenFile(media);
  const fileName = media.fileName ?? t('media.sources.file');
  const control: TransferControl = describeDownload(media, download) ?? {
    icon: 'document-text',
    label: formatBytes(media.bytes),
    accessibilityLabel: t('media.open', { name: fileName }),
    onPress: download.openFile,
  };

  return <FileRow fileName={fileName} control={control} {...rowProps} />;
}

interface PendingFileAttachmentProps {
  entry: OutboxEntry;
  attachment: Attachment;
  onLongPress?: () => void;
}

export function PendingFileAttachment({
  entry,
  attachment,
  onLongPress,
}: PendingFileAttachmentProps) {
  const { t } = useTranslation();
  const control = describeUpload(attachment, useAttachmentUpload(entry));
  const fileName = attachment.fileName ?? t('media.sources.file');

  return <FileRow fileName={fileName} control={control} isOutgoing onLongPress={onLongPress} />;
}
