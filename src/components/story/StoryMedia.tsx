import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { MAX_STORY_VIDEO_SECONDS } from '@/constants/limits.generated';
import { useMediaFile, type DownloadMode } from '@/hooks/media/useMediaFile';
import type { Media } from '@/services/media';

const IMAGE_DURATION_MS = 5000;
// Media at least this tall fills the screen. Anything wider is shown whole, over its own blur.
const MIN_COVER_RATIO = 1.5;

/** Opening a story asks for its photo. A video can be large, so it follows data saving. */
export function getStoryDownloadMode(media: Media): DownloadMode {
  return media.kind === 'video' ? 'auto' : 'always';
}

export function getStoryContentFit({
  width,
  height,
}: {
  width?: number | null;
  height?: number | null;
}) {
  return !width || !height || height / width >= MIN_COVER_RATIO ? 'cover' : 'contain';
}

interface StoryMediaProps {
  media: Media;
  isPlaying: boolean;
  /** Called when the media is on screen, with the time for which the story plays. */
  onDisplay: (durationMs: number) => void;
}

function StoryVideo({ uri, media, isPlaying, onDisplay }: StoryMediaProps & { uri: string }) {
  const player = useVideoPlayer(uri);
  const handleStatusChange = useEffectEvent((status: VideoPlayerStatus) => {
    // A video that the phone cannot play gets a photo's time, so that playback continues.
    if (status === 'error') onDisplay(IMAGE_DURATION_MS);
    if (status !== 'readyToPlay') return;
    const seconds = player.duration || media.durationSec || MAX_STORY_VIDEO_SECONDS;
    onDisplay(Math.min(seconds, MAX_STORY_VIDEO_SECONDS) * 1000);
  });

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) =>
      handleStatusChange(status),
    );
    handleStatusChange(player.status);
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit={getStoryContentFit(media)}
      // A SurfaceView ignores the transform of swiping down on Android.
      surfaceType="textureView"
      style={{ width: '100%', height: '100%' }}
    />
  );
}

export function StoryMedia({ media, isPlaying, onDisplay }: StoryMediaProps) {
  const downloadMode = getStoryDownloadMode(media);
  const { uri } = useMediaFile(media, { downloadMode });
  const isVideo = media.kind === 'video';

  return (
    <View className="absolute inset-0">
      {media.placeholder ? (
        <Image
          source={{ uri: media.placeholder }}
          cachePolicy="memory"
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { opacity: 0.6 }]}
        />
      ) : null}
      {isVideo && uri ? (
        <StoryVideo uri={uri} media={media} isPlaying={isPlaying} onDisplay={onDisplay} />
      ) : (
        <MediaImage
          media={media}
          downloadMode="always"
          contentFit={getStoryContentFit(media)}
          onLoad={isVideo ? undefined : () => onDisplay(IMAGE_DURATION_MS)}
        />
      )}
    </View>
  );
}
