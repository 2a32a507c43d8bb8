import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';

const VARIANTS = {
  accent: { className: 'bg-accent-tint', tone: 'accent' },
  neutral: { className: 'bg-chip', tone: 'secondary' },
} as const;

interface TagProps {
  label: string;
  variant?: keyof typeof VARIANTS;
}

/** A static label, such as a member's role or a day separator. */
export function Tag({ label, variant = 'accent' }: TagProps) {
  return (
    <View className={clsx('rounded-xl px-2.5 py-1', VARIANTS[variant].className)}>
      <Text variant="caption" weight="medium" tone={VARIANTS[variant].tone} className="text-center">
        {label}
      </Text>
    </View>
  );
}
