import { useTranslation } from 'react-i18next';

import { CodeRecipient } from '@/components/auth/CodeRecipient';
import { CodeField, PasswordField } from '@/components/auth/fields';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useSession } from '@/hooks/useAppEnvironment';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';

// Only the red button submits these forms, never the return key or the last digit.

export function PasswordDeletionForm() {
  const { t } = useTranslation();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const { form, submission } = useSubmittedForm<{ password: string }>(
    { password: '' },
    deleteAccount,
  );
  return (
    <>
      <PasswordField control={form.control} name="password" returnKeyType="done" />
      <SubmitButton
        label={t('settings.deletion.action')}
        variant="danger"
        submission={submission}
      />
    </>
  );
}

export function CodeDeletionForm({ email }: { email: string }) {
  const { t } = useTranslation();
  const deleteAccount = useSession((session) => session.deleteAccount);
  const { form, submission } = useSubmittedForm<{ code: string }>({ code: '' }, deleteAccount);
  return (
    <>
      <CodeRecipient email={email} />
      <CodeField control={form.control} name="code" />
      <SubmitButton
        label={t('settings.deletion.action')}
        variant="danger"
        submission={submission}
      />
      <ResendCodeButton email={email} onResent={() => form.reset()} />
    </>
  );
}
