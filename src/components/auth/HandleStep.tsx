import { useTranslation } from 'react-i18next';

import { useAuthActions, type Identity } from '@/hooks/auth/useAuthActions';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';

import { AuthFormScreen } from './AuthFormScreen';
import { DisplayNameField, HandleField } from './fields';
import { SubmitButton } from './SubmitButton';

interface HandleStepProps {
  signupToken: string;
  /** What the user typed in the sign-up form before choosing a code. */
  defaultValues: Identity;
}

/** Creates the account of a new address that a code has confirmed. */
export function HandleStep({ signupToken, defaultValues }: HandleStepProps) {
  const { t } = useTranslation();
  const { signUpWithToken } = useAuthActions();
  const { form, submission } = useSubmittedForm<Identity>(defaultValues, (identity) =>
    signUpWithToken(signupToken, identity),
  );

  return (
    <AuthFormScreen
      artwork="party"
      title={t('auth.chooseHandleTitle')}
      message={t('auth.chooseHandleMessage')}
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        autoFocus
        onSubmitEditing={() => form.setFocus('handle')}
      />
      <HandleField
        control={form.control}
        name="handle"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.createAccount')} submission={submission} />
    </AuthFormScreen>
  );
}
