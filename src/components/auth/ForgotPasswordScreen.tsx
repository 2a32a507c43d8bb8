import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmailStep } from './EmailStep';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ email?: string }>();
  return (
    <EmailStep
      title={t('auth.forgotPasswordTitle')}
      message={t('auth.forgotPasswordMessage')}
      defaultEmail={params.email}
      onCodeSent={(email) => router.navigate({ pathname: '/reset-password', params: { email } })}
    />
  );
}
