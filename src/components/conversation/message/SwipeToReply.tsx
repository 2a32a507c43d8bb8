import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { triggerHaptic } from '@/utils/haptics';
import { clampNumber } from '@/utils/numbers';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
const RETURN_ANIMATION = { duration: 180 };

function ReplyIcon({ distance }: { distance: SharedValue<number> }) {
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });

  return (
    <Animated.View style={[styles.icon, iconStyle]}>
      <View className="size-8 items-center justify-center rounded-full bg-chip">
        <Icon name="arrow-undo" size={18} tone="accent" />
      </View>
    </Animated.View>
  );
}

interface SwipeToReplyProps {
  isEnabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

/** A swipe to the left replies. A swipe to the right stays free for the system's back gesture. */
export function SwipeToReply({ isEnabled, onReply, children }: SwipeToReplyProps) {
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  // Most rows are never swiped, and mounting their icons would slow the opening of a chat.
  const [hasIcon, setHasIcon] = useState(false);

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setHasIcon, true);
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const newDistance = clampNumber(-translationX, 0, MAX_DISTANCE);
      if (distance.get() < REPLY_DISTANCE && newDistance >= REPLY_DISTANCE) {
        scheduleOnRN(triggerHaptic, 'selection');
      }
      distance.set(newDistance);
    })
    .onEnd((_event, isCompleted) => {
      'worklet';
      if (isCompleted && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, RETURN_ANIMATION));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {hasIcon && <ReplyIcon distance={distance} />}
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, right: 16, justifyContent: 'center' },
});
