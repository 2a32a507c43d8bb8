// A swipe to the left replies. A swipe to the right stays free for the system's back gesture.
// The list has one gesture and one animation, because one for each row slows the opening of a chat.
import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type AnimatedStyle,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi, useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { useConversationField } from '@/hooks/conversation/useConversationView';
import { triggerHaptic } from '@/utils/haptics';
import { clampNumber } from '@/utils/numbers';

const ACTIVATION_DISTANCE = 14;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 76;
const RETURN_ANIMATION = { duration: 180 };

/** The message under the finger. */
interface SwipeTarget {
  messageId: string;
  onReply: () => void;
}

interface Swipe {
  targetStore: StoreApi<{ target: SwipeTarget | null }>;
  distance: SharedValue<number>;
  contentStyle: AnimatedStyle<ViewStyle>;
}

const SwipeContext = createContext<Swipe | null>(null);

/** Returns false, so that as a responder's capture handler it leaves the touch to the children. */
function selectTarget({ targetStore, distance }: Swipe, target: SwipeTarget | null): false {
  // A row that lost the animated style before it had returned would stay displaced.
  if (distance.get() === 0) targetStore.setState({ target });
  return false;
}

/** Detects a swipe on each `SwipeableMessage` among `children`. */
export function SwipeToReplyArea({ children }: { children: ReactNode }) {
  const canSend = useConversationField(({ sendRestriction }) => sendRestriction === null);
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const [swipe] = useState<Swipe>(() => ({
    targetStore: createStore(() => ({ target: null })),
    distance,
    contentStyle,
  }));

  const pan = useMemo(() => {
    const getTarget = () => swipe.targetStore.getState().target;
    const signalReplyDistance = () => getTarget() && triggerHaptic('selection');
    const replyToTarget = () => getTarget()?.onReply();

    return Gesture.Pan()
      .enabled(Boolean(canSend))
      .activeOffsetX(-ACTIVATION_DISTANCE)
      .failOffsetX(ACTIVATION_DISTANCE)
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(({ translationX }) => {
        'worklet';
        const newDistance = clampNumber(-translationX, 0, MAX_DISTANCE);
        if (distance.get() < REPLY_DISTANCE && newDistance >= REPLY_DISTANCE) {
          scheduleOnRN(signalReplyDistance);
        }
        distance.set(newDistance);
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        if (isCompleted && distance.get() >= REPLY_DISTANCE) scheduleOnRN(replyToTarget);
        distance.set(withTiming(0, RETURN_ANIMATION));
      });
  }, [canSend, distance, swipe]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        className="flex-1"
        onStartShouldSetResponderCapture={() => selectTarget(swipe, null)}
      >
        <SwipeContext value={swipe}>{children}</SwipeContext>
      </View>
    </GestureDetector>
  );
}

interface SwipeableMessageProps extends SwipeTarget {
  isEnabled: boolean;
  /** Stays in position behind `children`. */
  background: ReactNode;
  style: ViewStyle;
  children: ReactNode;
}

export function SwipeableMessage(props: SwipeableMessageProps) {
  const { messageId, onReply, isEnabled, background, style, children } = props;
  const swipe = useContext(SwipeContext);
  if (!swipe) throw new Error('SwipeableMessage must be rendered inside SwipeToReplyArea');
  const isTarget = useStore(swipe.targetStore, ({ target }) => target?.messageId === messageId);

  return (
    <View
      onStartShouldSetResponderCapture={() =>
        isEnabled && selectTarget(swipe, { messageId, onReply })
      }
    >
      {background}
      {isTarget && <ReplyIcon distance={swipe.distance} />}
      <Animated.View style={isTarget ? [style, swipe.contentStyle] : style}>
        {children}
      </Animated.View>
    </View>
  );
}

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

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, right: 16, justifyContent: 'center' },
});
