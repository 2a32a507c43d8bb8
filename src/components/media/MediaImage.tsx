import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useMediaFile, type DownloadMode } from '@/hooks/media/useMediaFile';
import type { MediaReference } from '@/services/media';

const TRANSITION_MS = 120;

interface MediaImageProps {
  /** A photo, or a video, whose first frame is shown. */
  media: MediaReference;
  /** `thumbnail` (480 pixels) never downloads the full photo. */
  resolution?: 'full' | 'thumbnail';
  downloadMode?: DownloadMode;
  contentFit?: ImageContentFit;
  /** Omit it where the enclosing control has a label. */
  accessibilityLabel?: string;
  /** Called when the requested resolution is on screen. */
  onLoad?: () => void;
}

/** Fills its parent with the best copy at hand: the blur, the thumbnail, then the full photo. */
export function MediaImage({
  media,
  resolution = 'full',
  downloadMode = 'auto',
  contentFit = 'cover',
  accessibilityLabel = '',
  onLoad,
}: MediaImageProps) {
  const { canAutoplay } = useDataSaving();
  const isPhoto = media.kind !== 'video';
  const needsContent = isPhoto && resolution === 'full';
  const content = useMediaFile(media, { downloadMode: needsContent ? downloadMode : 'manual' });
  const thumbnail = useMediaFile(media, {
    variant: 'thumbnail',
    downloadMode: needsContent && content.uri ? 'manual' : downloadMode,
  });
  const photoUri = isPhoto ? content.uri : undefined;
  const uri = needsContent ? (photoUri ?? thumbnail.uri) : (thumbnail.uri ?? photoUri);
  const isComplete = needsContent ? photoUri !== undefined : uri !== undefined;
  const sourceUri = uri ?? media.placeholder;

  if (!sourceUri) return null;
  return (
    <Image
      source={{ uri: sourceUri }}
      recyclingKey={media.id}
      // The file is in the account's own cache, and a copy on disk would outlive a sign-out.
      cachePolicy="memory"
      contentFit={contentFit}
      transition={TRANSITION_MS}
      autoplay={canAutoplay || downloadMode === 'always'}
      accessibilityLabel={accessibilityLabel}
      accessible={accessibilityLabel !== ''}
      onLoad={isComplete ? onLoad : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
