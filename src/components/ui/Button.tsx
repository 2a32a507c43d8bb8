import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  filled: { className: 'bg-accent-fill', tone: 'onFill' },
  tinted: { className: 'bg-accent-tint', tone: 'accent' },
  danger: { className: 'bg-danger-fill', tone: 'onFill' },
  inverse: { className: 'bg-on-fill', tone: 'accentFill' },
  text: { className: '', tone: 'accent' },
  textSecondary: { className: '', tone: 'secondary' },
  textDanger: { className: '', tone: 'danger' },
} as const;

const SIZES = {
  regular: { className: 'min-h-[50px] rounded-xl px-4 py-2', textVariant: 'body', iconSize: 20 },
  medium: { className: 'min-h-11 rounded-xl px-3 py-2', textVariant: 'body', iconSize: 18 },
  pill: { className: 'min-h-[34px] rounded-full px-4 py-1', textVariant: 'label', iconSize: 16 },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label is ambiguous: "Add Maya". */
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1` or a margin. */
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
  testID,
}: ButtonProps) {
  const { tone } = VARIANTS[variant];
  const { textVariant, iconSize } = SIZES[size];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className={clsx('min-h-11 min-w-11 justify-center active:opacity-70', className)}
    >
      <View
        className={clsx(
          'justify-center',
          SIZES[size].className,
          VARIANTS[variant].className,
          isDisabled && 'opacity-40',
        )}
      >
        {/* The label stays in the layout while loading, so the button keeps its width. */}
        <View
          className={clsx('flex-row items-center justify-center gap-1.5', isLoading && 'opacity-0')}
        >
          {icon && <Icon name={icon} size={iconSize} tone={tone} />}
          <Text
            variant={textVariant}
            weight="semibold"
            tone={tone}
            maxFontSizeMultiplier={size === 'regular' ? undefined : MAX_COMPACT_FONT_SCALE}
            className="shrink text-center"
          >
            {label}
          </Text>
        </View>
        {isLoading && (
          <View className="absolute inset-0 items-center justify-center">
            <Spinner tone={tone} />
          </View>
        )}
      </View>
    </Pressable>
  );
}
