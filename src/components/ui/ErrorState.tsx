import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

const VARIANTS = {
  error: { artwork: 'error', titleKey: 'common.errorTitle', messageKey: 'common.errorMessage' },
  offline: {
    artwork: 'offline',
    titleKey: 'common.offlineTitle',
    messageKey: 'common.offlineMessage',
  },
} as const;

interface ErrorStateProps {
  onRetry: () => void;
  variant?: keyof typeof VARIANTS;
  title?: string;
  message?: string;
}

export function ErrorState({ onRetry, variant = 'error', title, message }: ErrorStateProps) {
  const { t } = useTranslation();
  const { artwork, titleKey, messageKey } = VARIANTS[variant];
  return (
    <EmptyState
      artwork={artwork}
      title={title ?? t(titleKey)}
      message={message ?? t(messageKey)}
      action={{ label: t('common.retry'), icon: 'refresh', variant: 'tinted', onPress: onRetry }}
    />
  );
}
