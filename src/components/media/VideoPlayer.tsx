import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';

interface VideoPlayerProps {
  uri: string;
  shouldAutoplay?: boolean;
}

/** Fills its parent with a local video and the system's playback controls. */
export function VideoPlayer({ uri, shouldAutoplay = false }: VideoPlayerProps) {
  const voicePlayer = useAccountScope().voice.player;
  const player = useVideoPlayer(uri);

  // iOS would play a voice note and the video together.
  useEffect(() => voicePlayer.releasePlayer(), [voicePlayer]);

  useEffect(() => {
    if (shouldAutoplay) player.play();
  }, [player, shouldAutoplay]);

  return (
    <VideoView
      player={player}
      nativeControls
      contentFit="contain"
      // A SurfaceView ignores the transforms of paging and swiping down on Android.
      surfaceType="textureView"
      fullscreenOptions={{ enable: false }}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
