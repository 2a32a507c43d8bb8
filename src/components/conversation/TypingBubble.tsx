import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SHADOWS } from '@/constants/theme';
import { useTypingUsers } from '@/hooks/chats/usePresence';
import { useConversationView } from '@/hooks/conversation/useConversationView';

import { SenderAvatar } from './message/Sender';

const DOT_DELAYS_MS = [0, 180, 360];
const PULSE_DURATION_MS = 540;
const PULSE_MIN_OPACITY = 0.3;

/** Decorative: the header names who is typing. */
export function TypingBubble() {
  const { conversationId, isGroup } = useConversationView();
  const [typingUser] = useTypingUsers(conversationId);
  if (!typingUser) return null;

  return (
    <View testID="typing-bubble" className="flex-row items-end gap-2 px-3 pb-2.5">
      {isGroup && <SenderAvatar userId={typingUser.userId} name={typingUser.displayName} />}
      <View
        className="h-9 flex-row items-center gap-1 rounded-bubble bg-bubble-incoming px-3.5"
        style={{ boxShadow: SHADOWS.bubble }}
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </View>
    </View>
  );
}

function TypingDot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(pulse, -1, true)));
  }, [opacity, delayMs]);

  return (
    <Animated.View style={style}>
      <View className="size-2 rounded-full bg-secondary" />
    </Animated.View>
  );
}
