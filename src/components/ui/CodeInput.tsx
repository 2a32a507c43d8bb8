import { clsx } from 'clsx';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '@/constants/limits.generated';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface CodeInputProps {
  value: string;
  onChangeText: (code: string) => void;
  /** Called when an edit results in a new code of `CODE_LENGTH` digits. */
  onComplete?: (code: string) => void;
  accessibilityLabel: string;
  error?: string;
  autoFocus?: boolean;
}

function getBorderClass(hasError: boolean, isActive: boolean): string {
  if (hasError) return 'border-danger';
  return isActive ? 'border-accent' : 'border-divider';
}

/** Six cells under one transparent input, so that paste and autofill work. */
export function CodeInput({
  value,
  onChangeText,
  onComplete,
  accessibilityLabel,
  error,
  autoFocus = true,
}: CodeInputProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string) {
    // Digits that are typed or pasted after a refused code start a new one.
    const isRefused = Boolean(error) && value.length === CODE_LENGTH;
    const input = isRefused && text.startsWith(value) ? text.slice(CODE_LENGTH) : text;
    const code = input.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-14 flex-1 items-center justify-center rounded-xl border-[1.5px] bg-input',
                getBorderClass(Boolean(error), isFocused && index === activeIndex),
              )}
            >
              <Text
                variant="heading"
                weight="semibold"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={accessibilityLabel}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less. The cells draw the focus ring.
  input: { opacity: 0.02, outlineStyle: 'solid', outlineWidth: 0 },
});
