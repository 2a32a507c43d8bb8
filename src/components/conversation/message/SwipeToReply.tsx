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

interface SwipeTarget {
  messageId: string;
  onReply: () => void;
}

interface SwipeState {
  /** The message under the finger, if it can be replied to. */
  target: SwipeTarget | null;
  /** The message that has the animated style, from the start of a swipe until it has returned. */
  movingMessageId: string | null;
}

interface Swipe {
  store: StoreApi<SwipeState>;
  distance: SharedValue<number>;
  contentStyle: AnimatedStyle<ViewStyle>;
}

const SwipeContext = createContext<Swipe | null>(null);

/** Returns false, so that as a responder's capture handler it leaves the touch to the children. */
function selectTarget({ store }: Swipe, target: SwipeTarget | null): false {
  store.setState({ target });
  return false;
}

function createPanGesture({ store, distance }: Swipe) {
  const signalReplyDistance = () => store.getState().target && triggerHaptic('selection');
  const replyToTarget = () => store.getState().target?.onReply();

  // A row that loses the animated style stays where it is, so it keeps the style while displaced.
  const attachStyle = () => {
    const { target, movingMessageId } = store.getState();
    if (target && movingMessageId === null) store.setState({ movingMessageId: target.messageId });
  };
  const detachStyle = () => {
    if (distance.get() === 0) store.setState({ movingMessageId: null });
  };

  return Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      'worklet';
      scheduleOnRN(attachStyle);
    })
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
      distance.set(withTiming(0, RETURN_ANIMATION, () => scheduleOnRN(detachStyle)));
    });
}

/** Detects a swipe on each `SwipeableMessage` among `children`. */
export function SwipeToReplyArea({ children }: { children: ReactNode }) {
  const canSend = useConversationField(({ sendRestriction }) => sendRestriction === null);
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const [swipe] = useState<Swipe>(() => ({
    store: createStore<SwipeState>(() => ({ target: null, movingMessageId: null })),
    distance,
    contentStyle,
  }));
  const pan = useMemo(() => createPanGesture(swipe).enabled(Boolean(canSend)), [swipe, canSend]);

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
  const isMoving = useStore(swipe.store, ({ movingMessageId }) => movingMessageId === messageId);

  return (
    <View
      cssInterop={false}
      onStartShouldSetResponderCapture={() =>
        isEnabled && selectTarget(swipe, { messageId, onReply })
      }
    >
      {background}
      {isMoving && <ReplyIcon distance={swipe.distance} />}
      <Animated.View style={isMoving ? [style, swipe.contentStyle] : style}>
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
