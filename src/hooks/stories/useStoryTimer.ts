import { useEffect, useEffectEvent, useRef } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Calls `onEnd` after `durationMs` of playing. The result runs from 0 to 1 on the UI thread. */
export function useStoryTimer(
  durationMs: number,
  isPlaying: boolean,
  onEnd: () => void,
): SharedValue<number> {
  const progress = useSharedValue(0);
  const elapsedMsRef = useRef(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const startTime = performance.now();
    const remainingMs = Math.max(durationMs - elapsedMsRef.current, 0);
    const timer = setTimeout(() => handleEnd(), remainingMs);
    progress.set(
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        // The bar reports the time left, so it moves under reduced motion too.
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      elapsedMsRef.current += performance.now() - startTime;
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [durationMs, isPlaying, progress]);

  return progress;
}
