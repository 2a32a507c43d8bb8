import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function FeedEndLine() {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1.5 border-t-8 border-page px-4 py-8">
      <Icon name="checkmark-circle-outline" size={32} tone="accent" />
      <Text variant="subhead" weight="medium" tone="secondary" className="text-center">
        {t('feed.endOfFeed')}
      </Text>
    </View>
  );
}
