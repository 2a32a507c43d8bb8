import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  warning: { className: 'bg-warning-tint', tone: 'warning' },
  info: { className: 'bg-accent-tint', tone: 'accent' },
  danger: { className: 'bg-danger-tint', tone: 'danger' },
} as const;

interface BannerProps {
  text: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Rounds the corners, for a banner between the margins of a form. */
  isInset?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A full-width status strip under a header. */
export function Banner({ text, icon, variant = 'warning', isInset = false, action }: BannerProps) {
  const { className, tone } = VARIANTS[variant];
  useAnnouncement(text);

  return (
    <View
      role="status"
      className={clsx(
        'flex-row items-center justify-center gap-1.5 px-4',
        isInset && 'rounded-xl',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text
        variant="footnote"
        weight="medium"
        tone={tone}
        className={clsx('py-1.5', action ? 'flex-1' : 'shrink')}
      >
        {text}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="footnote" weight="bold" tone={tone}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
