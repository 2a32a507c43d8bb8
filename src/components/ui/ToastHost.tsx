import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { hideToast, useToastStore } from '@/store/toast';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
// Below the header, where neither the keyboard nor a sheet covers it.
const TOP_OFFSET = 60;

/** Displays the text passed to `showToast`. Mount it once, after the navigator. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-x-6 items-center"
      style={{ top: insets.top + TOP_OFFSET }}
    >
      <Animated.View entering={FadeInUp.duration(180)}>
        <View
          role="alert"
          className="rounded-3xl bg-toast px-5 py-3"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <Text variant="label" tone="onFill" className="text-center">
            {toast.text}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}
