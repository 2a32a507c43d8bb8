import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface FactListProps {
  facts: { icon: IconName; text: string }[];
}

/** A card that explains an action before the user takes it. */
export function FactList({ facts }: FactListProps) {
  return (
    <View className="gap-3.5 rounded-2xl bg-input p-4">
      {facts.map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} size={20} tone="accent" />
          <Text variant="subhead" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
