import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardEvents, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useViewState } from '@/hooks/conversation/useConversationView';

// The tray's height until the keyboard has been shown. A hardware keyboard reports a smaller one.
const MIN_TRAY_HEIGHT = 290;
const TRAY_ANIMATION = { duration: 220 };

/**
 * The space under the composer: as tall as the keyboard in each frame of its animation, as the
 * open tray, or else as the bottom safe area. `children` are the content of the tray.
 */
export function KeyboardArea({ children }: { children?: ReactNode }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const isTrayOpen = useViewState((state) => state.isTrayOpen) && Boolean(children);
  const [trayHeight, setTrayHeight] = useState(MIN_TRAY_HEIGHT);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', ({ height }) =>
      setTrayHeight(Math.max(height, MIN_TRAY_HEIGHT)),
    );
    return () => subscription.remove();
  }, []);

  const openHeight = useDerivedValue(() => withTiming(isTrayOpen ? trayHeight : 0, TRAY_ANIMATION));
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffset.get(), openHeight.get(), bottomInset),
  }));

  return (
    <Animated.View testID="keyboard-area" style={[styles.area, heightStyle]}>
      {isTrayOpen && <View style={{ height: trayHeight }}>{children}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ area: { overflow: 'hidden' } });
