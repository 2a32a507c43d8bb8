import { Pressable } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import type { ButtonProps } from './Button';
import { Spinner } from './Spinner';
import { Text } from './Text';

type HeaderActionProps = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'isDisabled'>;

/** A text button for either side of `Header`. */
export function HeaderAction({
  label,
  onPress,
  isLoading = false,
  isDisabled = false,
}: HeaderActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center px-3 active:opacity-60"
    >
      {isLoading ? (
        <Spinner tone="accent" />
      ) : (
        <Text
          weight="medium"
          tone={isDisabled ? 'secondary' : 'accent'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
