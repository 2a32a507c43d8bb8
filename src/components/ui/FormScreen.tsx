import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';

// Leaves room above the keyboard for the focused field's error and the control after it.
const KEYBOARD_OFFSET = 112;

interface FormScreenProps extends Omit<ScreenProps, 'edges'> {
  /** Stays fixed above the scrolling content. */
  header?: ReactNode;
}

/** A padded, scrolling column that keeps the focused field above the keyboard. */
export function FormScreen({ header, children, ...screenProps }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen edges={['top']} {...screenProps}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <View className="grow gap-4 px-6 pb-6 pt-3">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
