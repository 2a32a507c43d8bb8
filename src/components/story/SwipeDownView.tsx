import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const DISMISS_DISTANCE = 120;
const DISMISS_VELOCITY = 900;

interface SwipeDownViewProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Follows a downward drag, and calls `onDismiss` after a long or fast one. */
export function SwipeDownView({ onDismiss, children }: SwipeDownViewProps) {
  const offsetY = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      // The screen can refuse to close, so the view returns in either case.
      offsetY.set(withTiming(0));
    });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ flex: 1 }, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
