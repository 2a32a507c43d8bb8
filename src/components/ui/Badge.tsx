import { clsx } from 'clsx';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

const VARIANT_CLASSES = {
  accent: 'bg-accent-fill',
  muted: 'bg-muted-fill',
  danger: 'bg-danger-fill',
} as const;

const SIZES = {
  regular: { className: 'min-h-5 min-w-5 px-1.5', textVariant: 'caption' },
  small: { className: 'min-h-[18px] min-w-[18px] px-1', textVariant: 'micro' },
} as const;

interface BadgeProps {
  count: number;
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZES;
  testID?: string;
}

/** Renders nothing when `count` is 0. */
export function Badge({ count, variant = 'accent', size = 'regular', testID }: BadgeProps) {
  if (count <= 0) return null;
  return (
    <View
      testID={testID}
      className={clsx(
        'items-center justify-center rounded-full',
        SIZES[size].className,
        VARIANT_CLASSES[variant],
      )}
    >
      <Text
        variant={SIZES[size].textVariant}
        weight="semibold"
        tone="onFill"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
