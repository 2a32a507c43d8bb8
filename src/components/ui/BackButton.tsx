import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';

interface BackButtonProps {
  onPress?: () => void;
  variant?: 'plain' | 'onMedia';
}

export function BackButton({ onPress = navigateBack, variant = 'plain' }: BackButtonProps) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="chevron-back"
      iconSize={variant === 'plain' ? 28 : 22}
      variant={variant}
      accessibilityLabel={t('common.back')}
      onPress={onPress}
    />
  );
}
