import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  plain: { className: '', tone: 'accent', iconSize: 24 },
  tinted: { className: 'bg-accent-tint', tone: 'accent', iconSize: 21 },
  filled: { className: 'bg-accent-fill', tone: 'onFill', iconSize: 22 },
  onMedia: { className: 'bg-overlay', tone: 'onMedia', iconSize: 22 },
} as const;

const SIZE_CLASSES = { regular: 'size-[38px]', large: 'size-14' } as const;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  tone?: ColorName;
  iconSize?: number;
  /** Visual only: state the count in `accessibilityLabel` too. */
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  size = 'regular',
  tone = VARIANTS[variant].tone,
  iconSize = VARIANTS[variant].iconSize,
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  testID,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          SIZE_CLASSES[size],
          VARIANTS[variant].className,
          isDisabled && 'opacity-40',
        )}
      >
        {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} size={iconSize} tone={tone} />}
      </View>
      {badgeCount > 0 && (
        <View className="absolute -right-0.5 -top-0.5">
          <Badge count={badgeCount} variant="danger" size="small" />
        </View>
      )}
    </Pressable>
  );
}
