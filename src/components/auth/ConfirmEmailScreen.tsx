import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCredentialActions } from '@/hooks/auth/useCredentialActions';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/store/toast';
import { navigateBack } from '@/utils/navigation';

import { AccountLoadingScreen } from './AccountLoadingScreen';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function ConfirmEmailScreen() {
  const { t } = useTranslation();
  const { account, ...loadState } = useAccount();
  const { confirmEmail } = useCredentialActions();
  const [enteredEmail, setEnteredEmail] = useState<string>();
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (!account) return <AccountLoadingScreen {...loadState} />;
  const email = enteredEmail ?? account.email;

  async function submitCode(code: string): Promise<void> {
    await confirmEmail({ email, code });
    showToast(t('auth.emailConfirmed'));
    navigateBack();
  }

  if (isCodeSent) {
    return (
      <CodeStep email={email} onEditEmail={() => setIsCodeSent(false)} submitCode={submitCode} />
    );
  }
  return (
    <EmailStep
      title={t('auth.confirmPromptTitle')}
      message={t('auth.confirmEmailMessage')}
      defaultEmail={email}
      onCodeSent={(recipient) => {
        setEnteredEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}
