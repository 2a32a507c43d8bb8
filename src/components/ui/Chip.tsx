import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  unselected: { className: 'bg-input', tone: 'primary' },
  selected: { className: 'bg-accent-fill', tone: 'onFill' },
  removable: { className: 'bg-accent-tint', tone: 'accent' },
} as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `removable` chip shows a cross and is announced as "Remove <label>". */
  variant?: keyof typeof VARIANTS;
  /** A 24-point avatar or an icon. */
  leading?: ReactNode;
}

export function Chip({ label, onPress, variant = 'unselected', leading }: ChipProps) {
  const { t } = useTranslation();
  const { className, tone } = VARIANTS[variant];
  const isRemovable = variant === 'removable';

  return (
    <Pressable
      role={isRemovable ? 'button' : 'checkbox'}
      aria-label={isRemovable ? t('common.removeItem', { name: label }) : label}
      aria-checked={isRemovable ? undefined : variant === 'selected'}
      onPress={() => onPress()}
      className="min-h-11 max-w-56 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[34px] flex-row items-center gap-1.5 rounded-full pe-3',
          leading ? 'ps-1.5' : 'ps-3',
          className,
        )}
      >
        {leading}
        <Text
          variant="label"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}
