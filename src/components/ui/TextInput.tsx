import { clsx } from 'clsx';
import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useThemeColors, useThemeScheme } from '@/hooks/useTheme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInputHandle>;
}

/** An input with the theme's font and colours and no frame. Forms use `Field`. */
export function TextInput({ accessibilityLabel, className, style, ...inputProps }: TextInputProps) {
  const colors = useThemeColors();
  const scheme = useThemeScheme();
  return (
    <NativeTextInput
      aria-label={accessibilityLabel}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      className={clsx('min-w-0 font-regular text-primary', className)}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: iOS misaligns a single-line input that has one. The parent draws the focus ring.
  input: { fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
