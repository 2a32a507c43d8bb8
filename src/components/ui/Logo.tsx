import logoImage from '@assets/brand/logo.png';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

import { Text } from './Text';

interface LogoProps {
  size?: number;
  hasWordmark?: boolean;
}

export function Logo({ size = 48, hasWordmark = false }: LogoProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Image source={logoImage} style={{ width: size, height: size }} accessibilityLabel="" />
      {hasWordmark && (
        <Text variant="display" role="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}
