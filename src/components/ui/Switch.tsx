import { clsx } from 'clsx';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const THUMB_TRAVEL = 20;
const ANIMATION_DURATION_MS = 160;

/** Decorative: the whole row around it is the control and carries the switch role and state. */
export function Switch({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View
      className={clsx(
        'w-[50px] items-start rounded-full p-0.5',
        isOn ? 'bg-accent-fill' : 'bg-outline',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="size-[26px] rounded-full bg-on-fill" />
      </Animated.View>
    </View>
  );
}
