import { View } from 'react-native';

import { Text } from './Text';

export function ListHeading({ title }: { title: string }) {
  return (
    <View className="px-4 pb-1 pt-4">
      <Text role="heading" variant="label" weight="semibold" tone="secondary">
        {title}
      </Text>
    </View>
  );
}
