import { useVideoPlayer, VideoView } from 'expo-video';
import { View } from 'react-native';

/** Fills its parent with the first frame of a video that is not uploaded yet. */
export function VideoPoster({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <VideoView
        player={player}
        nativeControls={false}
        // iOS otherwise draws its Live Text button on a paused frame.
        allowsVideoFrameAnalysis={false}
        contentFit="cover"
        // A SurfaceView ignores its parent's rounded corners on Android.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
    </View>
  );
}
