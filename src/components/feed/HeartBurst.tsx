import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';

const STEP_TIMING = { duration: 140 };
const HOLD_MS = 350;
const PEAK_SCALE = 1.2;

/** Shows a heart over its parent once, when it mounts. */
export function HeartBurst() {
  const scale = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, STEP_TIMING),
        withTiming(1, STEP_TIMING),
        withDelay(HOLD_MS, withTiming(0, STEP_TIMING)),
      ),
    );
  }, [scale]);

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Animated.View style={style}>
        <Icon name="heart" size={96} tone="onMedia" />
      </Animated.View>
    </View>
  );
}
