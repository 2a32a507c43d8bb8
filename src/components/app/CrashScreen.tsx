import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppEnvironment } from '@/hooks/useAppEnvironment';

import { NoticeScreen } from './NoticeScreen';

/** Replaces the navigator after a render error. The account scope, and its outbox, keep running. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashReporter } = useAppEnvironment().adapters;
  useEffect(() => crashReporter.recordCrash(error), [crashReporter, error]);

  return (
    <NoticeScreen
      artwork="error"
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }}
    />
  );
}
