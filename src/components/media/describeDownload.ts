import type { MediaFileDownload } from '@/hooks/media/useMediaFile';
import { i18n } from '@/locales';
import type { MediaReference } from '@/services/media';
import { formatDuration } from '@/utils/duration';
import { formatBytes } from '@/utils/fileSize';

import type { MediaBadgeProps } from './MediaBadge';

/** What a control shows for a transfer, and what pressing it does. */
export interface TransferControl extends MediaBadgeProps {
  accessibilityLabel: string;
  onPress?: () => void;
}

/** Returns null once the file is downloaded. */
export function describeDownload(
  media: MediaReference,
  download: MediaFileDownload,
): TransferControl | null {
  if (download.status === 'ready') return null;
  if (download.isUnavailable) {
    const label = i18n.t('media.unavailable');
    return { icon: 'eye-off-outline', label, accessibilityLabel: label };
  }

  const name = media.fileName ?? i18n.t(`media.kindNames.${media.kind ?? 'image'}`);
  const size = media.bytes === undefined ? '' : formatBytes(media.bytes);
  const duration = media.durationSec ? formatDuration(media.durationSec) : '';
  const label = [duration, size].filter(Boolean).join(' · ');
  switch (download.status) {
    case 'downloading':
      return {
        icon: 'close',
        label,
        progress: download.progress,
        accessibilityLabel: i18n.t('media.cancelDownload', { name }),
        onPress: download.cancelDownload,
      };
    case 'failed':
      return {
        icon: 'refresh',
        label: i18n.t('media.downloadFailed'),
        accessibilityLabel: i18n.t('media.retryDownload', { name }),
        onPress: download.startDownload,
      };
    default:
      return {
        icon: 'arrow-down',
        label,
        accessibilityLabel: i18n.t(size ? 'media.downloadWithSize' : 'media.download', {
          name,
          size,
        }),
        onPress: download.startDownload,
      };
  }
}
