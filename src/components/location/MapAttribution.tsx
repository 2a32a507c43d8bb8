import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function MapAttribution() {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents="none"
      className="absolute left-2 top-2 rounded-md bg-surface px-1.5 py-0.5"
    >
      <Text variant="micro" tone="secondary" maxFontSizeMultiplier={1}>
        {t('location.attribution')}
      </Text>
    </View>
  );
}
