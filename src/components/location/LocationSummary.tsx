import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface LocationSummaryProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: ReactNode;
}

export function LocationSummary({ icon, title, detail, action }: LocationSummaryProps) {
  return (
    <View className="flex-row items-center gap-3">
      <View className="size-11 items-center justify-center rounded-full bg-accent-tint">
        <Icon name={icon} tone="accent" />
      </View>
      <View accessible role="status" className="flex-1">
        <Text weight="semibold">{title}</Text>
        <Text variant="label" weight="regular" tone="secondary">
          {detail}
        </Text>
      </View>
      {action}
    </View>
  );
}
