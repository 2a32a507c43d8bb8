import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';

import { AuthFormScreen } from './AuthFormScreen';
import { DisplayNameField, EmailField, HandleField, NewPasswordField } from './fields';
import { SubmitButton } from './SubmitButton';

export function SignUpScreen() {
  const { t } = useTranslation();
  const { form, submission } = useSubmittedForm(
    { displayName: '', handle: '', email: '', password: '' },
    useAuthActions().signUpWithPassword,
  );
  const { control, setFocus, getValues } = form;

  function handleUseCode() {
    const { email, displayName, handle } = getValues();
    router.navigate({ pathname: '/request-code', params: { email, displayName, handle } });
  }

  return (
    <AuthFormScreen title={t('auth.signUpTitle')} message={t('auth.signUpMessage')}>
      <DisplayNameField
        control={control}
        name="displayName"
        onSubmitEditing={() => setFocus('handle')}
      />
      <HandleField control={control} name="handle" onSubmitEditing={() => setFocus('email')} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.createAccount')} submission={submission} />
      <Button label={t('auth.useCode')} variant="text" onPress={handleUseCode} />
    </AuthFormScreen>
  );
}
