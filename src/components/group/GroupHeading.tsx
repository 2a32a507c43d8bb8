import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export const GROUP_AVATAR_SIZE = 80;

interface GroupHeadingProps {
  avatar: ReactNode;
  name: string;
  subtitle: string;
}

export function GroupHeading({ avatar, name, subtitle }: GroupHeadingProps) {
  return (
    <View className="items-center gap-1 px-6 pb-4 pt-2">
      {avatar}
      <Text role="heading" variant="title" className="mt-2 max-w-full text-center">
        {name}
      </Text>
      <Text variant="subhead" tone="secondary" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
