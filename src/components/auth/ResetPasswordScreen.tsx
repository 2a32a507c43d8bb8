import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';
import { navigateBack } from '@/utils/navigation';

import { AuthFormScreen } from './AuthFormScreen';
import { CodeRecipient } from './CodeRecipient';
import { CodeField, NewPasswordField } from './fields';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const { resetPassword } = useAuthActions();
  const { form, submission } = useSubmittedForm<{ code: string; password: string }>(
    { code: '', password: '' },
    (values) => resetPassword({ email, ...values }),
  );

  return (
    <AuthFormScreen title={t('auth.enterCodeTitle')}>
      <CodeRecipient email={email} onEdit={navigateBack} />
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.resetPassword')} submission={submission} />
      <ResendCodeButton email={email} onResent={() => form.resetField('code')} />
    </AuthFormScreen>
  );
}
