import { useTranslation } from 'react-i18next';

import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <LargeHeader title={t('common.appName')} />
    </Screen>
  );
}
