import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { LocalImage } from '@/components/media/LocalImage';
import { calculateCoverScale, clampTransform, type CropTransform } from '@/utils/crop';
import type { Size } from '@/utils/geometry';

interface CropAreaProps {
  uri: string;
  image: Size;
  frame: Size;
  radius: number;
  transform: SharedValue<CropTransform>;
}

/** The image, which follows a pinch and a drag, under a mask that dims all but the frame. */
export function CropArea({ uri, image, frame, radius, transform }: CropAreaProps) {
  const coverScale = calculateCoverScale(image, frame);
  // The mask is a border around the frame, wide enough to reach every edge of the screen.
  const maskWidth = useWindowDimensions().height / 2;

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { zoom, x, y } = transform.get();
      transform.set(clampTransform({ zoom, x: x + changeX, y: y + changeY }, image, frame));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const current = transform.get();
    const { zoom } = clampTransform({ ...current, zoom: current.zoom * scaleChange }, image, frame);
    const ratio = zoom / current.zoom;
    transform.set(
      clampTransform({ zoom, x: current.x * ratio, y: current.y * ratio }, image, frame),
    );
  });
  const imageStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
        <Animated.View
          style={[
            {
              position: 'absolute',
              width: image.width * coverScale,
              height: image.height * coverScale,
            },
            imageStyle,
          ]}
        >
          <LocalImage uri={uri} />
        </Animated.View>
        <View
          className="absolute border-overlay"
          style={{
            width: frame.width + 2 * maskWidth,
            height: frame.height + 2 * maskWidth,
            borderWidth: maskWidth,
            borderRadius: maskWidth + radius,
          }}
        />
        <View className="border border-on-media-muted" style={{ ...frame, borderRadius: radius }} />
      </View>
    </GestureDetector>
  );
}
