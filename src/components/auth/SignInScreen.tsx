import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';
import { hasErrorCode } from '@/services/http';

import { AuthFormScreen } from './AuthFormScreen';
import { EmailField, PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';

export function SignInScreen() {
  const { t } = useTranslation();
  const { supportUrl } = useAppEnvironment().links;
  const openUrl = useOpenUrl();
  const { form, submission } = useSubmittedForm(
    { email: '', password: '' },
    useAuthActions().signInWithPassword,
  );
  const { control, setFocus, getValues } = form;

  function openWithEmail(pathname: string): void {
    router.navigate({ pathname, params: { email: getValues('email') } });
  }

  return (
    <AuthFormScreen artwork="wave" title={t('auth.signInTitle')} message={t('auth.signInMessage')}>
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" onSubmitEditing={submission.submit} />
      <SubmitButton label={t('auth.signIn')} submission={submission} />
      <Button
        label={t('auth.useCode')}
        variant="tinted"
        onPress={() => openWithEmail('/request-code')}
      />
      {supportUrl && hasErrorCode(submission.error, 'account_suspended') ? (
        <Button label={t('settings.support')} variant="text" onPress={() => openUrl(supportUrl)} />
      ) : (
        <Button
          label={t('auth.forgotPassword')}
          variant="text"
          onPress={() => openWithEmail('/forgot-password')}
        />
      )}
    </AuthFormScreen>
  );
}
