import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailStep } from './EmailStep';

export function RequestCodeScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string; displayName?: string; handle?: string }>();
  return (
    <EmailStep
      title={t('auth.requestCodeTitle')}
      message={t('auth.requestCodeMessage')}
      defaultEmail={params.email}
      onCodeSent={(email) =>
        router.navigate({ pathname: '/enter-code', params: { ...params, email } })
      }
    />
  );
}
