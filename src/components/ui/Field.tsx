import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export interface FieldProps extends Omit<
  TextInputProps,
  'accessibilityLabel' | 'maxLength' | 'secureTextEntry' | 'style'
> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Input is never cut off, because `maxLength` breaks IME composition. */
  characterLimit?: number;
  isPassword?: boolean;
  /** Static text before the value, such as "@". It is hidden when the value repeats it. */
  prefix?: string;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-divider';
}

export function Field({
  label,
  error,
  hint,
  characterLimit,
  isPassword = false,
  prefix,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )}
      </View>
      <View
        className={clsx(
          'flex-row items-center rounded-xl border bg-input ps-3.5',
          isPassword ? 'pe-1' : 'pe-3.5',
          getBorderClass(Boolean(error), isFocused),
        )}
      >
        {prefix && !inputProps.value?.trimStart().startsWith(prefix) ? (
          <Text tone="secondary" className="me-0.5">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          accessibilityLabel={label}
          secureTextEntry={isPassword && !isRevealed}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'flex-1 px-0',
            inputProps.multiline ? 'max-h-48 min-h-28 py-3' : 'min-h-12 py-2',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            iconSize={20}
            tone="secondary"
            accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="footnote" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
