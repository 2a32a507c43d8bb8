import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/utils/geometry';
import { clampNumber } from '@/utils/numbers';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

interface ViewerGestureOptions {
  pageSize: Size;
  /** The size of the photo at scale 1. Null disables zooming and tapping, for a video. */
  contentSize: Size | null;
  /** How far the page is dragged down, which fades the viewer's background. */
  dismissOffset: SharedValue<number>;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onDismiss: () => void;
}

/** Limits a translation, so that no edge of the content moves inside the page. */
function clampOffset(offset: number, contentLength: number, pageLength: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentLength - pageLength) / 2);
  return clampNumber(offset, -maxOffset, maxOffset);
}

/** Pinch and double-tap to zoom, drag to pan while zoomed, and swipe down to close. */
export function useViewerGestures({
  pageSize,
  contentSize,
  dismissOffset,
  onZoomChange,
  onTap,
  onDismiss,
}: ViewerGestureOptions) {
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const canZoom = contentSize !== null;
  const { width, height } = contentSize ?? pageSize;

  function handleZoomEnd(hasZoom: boolean) {
    setIsZoomed(hasZoom);
    onZoomChange(hasZoom);
  }

  /** Returns the offsets at `nextScale` that keep the content under the focal point in position. */
  function calculateOffsets(nextScale: number, focalX: number, focalY: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const x = (focalX - pageSize.width / 2) * (1 - ratio) + offsetX.get() * ratio;
    const y = (focalY - pageSize.height / 2) * (1 - ratio) + offsetY.get() * ratio;
    return {
      x: clampOffset(x, width * nextScale, pageSize.width),
      y: clampOffset(y, height * nextScale, pageSize.height),
    };
  }

  function toggleZoom(focalX: number, focalY: number) {
    'worklet';
    const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    const { x, y } = calculateOffsets(nextScale, focalX, focalY);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(x));
    offsetY.set(withTiming(y));
    scheduleOnRN(handleZoomEnd, nextScale > 1);
  }

  const pinch = Gesture.Pinch()
    .enabled(canZoom)
    .onChange((event) => {
      const nextScale = clampNumber(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const { x, y } = calculateOffsets(nextScale, event.focalX, event.focalY);
      scale.set(nextScale);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(() => scheduleOnRN(handleZoomEnd, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width * scale.get(), pageSize.width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height * scale.get(), pageSize.height));
    });

  const swipeDown = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ translationY }) => dismissOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isFarEnough = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isCompleted && isFarEnough) scheduleOnRN(onDismiss);
      else dismissOffset.set(withTiming(0));
    });

  const doubleTap = Gesture.Tap()
    .enabled(canZoom)
    .numberOfTaps(2)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(({ x, y }) => toggleZoom(x, y));

  const tap = Gesture.Tap()
    .enabled(canZoom)
    .maxDistance(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + dismissOffset.get() },
      { scale: scale.get() },
    ],
  }));

  return {
    isZoomed,
    contentStyle,
    gesture: Gesture.Simultaneous(pinch, pan, swipeDown, Gesture.Exclusive(doubleTap, tap)),
    toggleZoomAtCenter: () => toggleZoom(pageSize.width / 2, pageSize.height / 2),
  };
}
