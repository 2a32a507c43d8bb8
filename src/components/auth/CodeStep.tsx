import { useTranslation } from 'react-i18next';

import { useSubmittedForm } from '@/hooks/useSubmittedForm';

import { AuthFormScreen } from './AuthFormScreen';
import { CodeRecipient } from './CodeRecipient';
import { CodeField } from './fields';
import { ResendCodeButton } from './ResendCodeButton';
import { SubmitButton } from './SubmitButton';

interface CodeStepProps {
  email: string;
  onEditEmail: () => void;
  submitCode: (code: string) => Promise<void>;
}

/** Asks for the code that was sent to `email`, and submits it on the last digit. */
export function CodeStep({ email, onEditEmail, submitCode }: CodeStepProps) {
  const { t } = useTranslation();
  const { form, submission } = useSubmittedForm<{ code: string }>({ code: '' }, ({ code }) =>
    submitCode(code),
  );

  return (
    <AuthFormScreen artwork="inbox" title={t('auth.enterCodeTitle')} onBack={onEditEmail}>
      <CodeRecipient email={email} onEdit={onEditEmail} />
      <CodeField control={form.control} name="code" onComplete={submission.submit} />
      <SubmitButton label={t('common.continue')} submission={submission} />
      <ResendCodeButton email={email} onResent={() => form.reset()} />
    </AuthFormScreen>
  );
}
