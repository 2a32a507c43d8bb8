import { useTranslation } from 'react-i18next';

import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';

import { AuthFormScreen } from './AuthFormScreen';
import { EmailField } from './fields';
import { SubmitButton } from './SubmitButton';

interface EmailStepProps {
  title: string;
  message: string;
  defaultEmail?: string;
  onCodeSent: (email: string) => void;
}

/** Asks for an address and sends a code to it. */
export function EmailStep({ title, message, defaultEmail = '', onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const { requestCode } = useAuthActions();
  const { form, submission } = useSubmittedForm<{ email: string }>(
    { email: defaultEmail },
    async ({ email }) => {
      await requestCode(email);
      onCodeSent(email.trim());
    },
  );

  return (
    <AuthFormScreen artwork="mail" title={title} message={message}>
      <EmailField
        control={form.control}
        name="email"
        autoFocus={!defaultEmail}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.sendCode')} submission={submission} />
    </AuthFormScreen>
  );
}
