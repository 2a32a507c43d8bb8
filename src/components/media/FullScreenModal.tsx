import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';

interface FullScreenModalProps {
  accessibilityLabel: string;
  /** Called on Android back and on the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A dark, transparent layer over the whole app. Its children draw the background. */
export function FullScreenModal({ accessibilityLabel, onClose, children }: FullScreenModalProps) {
  // A link or a notification can open another screen, which a modal would cover.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={accessibilityLabel}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope scheme="dark">
          <View className="flex-1" onAccessibilityEscape={onClose}>
            {children}
          </View>
          {/* A modal covers the app's own host. */}
          <ToastHost />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
