import { useMediaFile, type DownloadMode } from '@/hooks/media/useMediaFile';
import type { MediaReference } from '@/services/media';

import { describeDownload } from './describeDownload';
import { TransferButton } from './TransferButton';

interface MediaDownloadButtonProps {
  media: MediaReference;
  downloadMode?: DownloadMode;
}

/** Centred over a `MediaImage`: tap to download, progress and Retry. Absent once downloaded. */
export function MediaDownloadButton({ media, downloadMode }: MediaDownloadButtonProps) {
  const control = describeDownload(media, useMediaFile(media, { downloadMode }));
  return control && <TransferButton control={control} />;
}
