import { Pressable, View } from 'react-native';

import { useMediaFile, type DownloadMode } from '@/hooks/media/useMediaFile';
import type { MediaReference } from '@/services/media';

import { describeDownload } from './describeDownload';
import { MediaBadge } from './MediaBadge';

interface MediaDownloadButtonProps {
  media: MediaReference;
  downloadMode?: DownloadMode;
}

/** Centred over a `MediaImage`: tap to download, progress and Retry. Absent once downloaded. */
export function MediaDownloadButton({ media, downloadMode }: MediaDownloadButtonProps) {
  const control = describeDownload(media, useMediaFile(media, { downloadMode }));

  if (!control) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
      <Pressable
        role="button"
        aria-label={control.accessibilityLabel}
        disabled={!control.onPress}
        onPress={control.onPress}
        className="active:opacity-70"
      >
        <MediaBadge {...control} />
      </Pressable>
    </View>
  );
}
