import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: ColorName;
}

export function Spinner({ size = 'small', tone = 'secondary' }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator size={size} color={colors[tone]} aria-label={t('common.loading')} />;
}
