import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolls under the home indicator and ends above it. Its `Screen` pads only the top edge. */
export function PageScrollView({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // Touches in a child's sheet pass through here, and the default spends one on the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 16 }}
    >
      {children}
    </ScrollView>
  );
}
