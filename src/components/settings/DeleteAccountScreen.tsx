import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AccountLoadingScreen } from '@/components/auth/AccountLoadingScreen';
import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { Button } from '@/components/ui/Button';
import { useAuthActions } from '@/hooks/auth/useAuthActions';
import { useAccount } from '@/hooks/useAccount';
import { formatErasureDate } from '@/utils/erasureDate';

import { CodeDeletionForm, PasswordDeletionForm } from './DeletionForms';
import { FactList } from './FactList';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { account, ...loadState } = useAccount();
  const codeRequest = useMutation({ mutationFn: useAuthActions().requestCode });

  if (!account) return <AccountLoadingScreen {...loadState} />;
  return (
    <AuthFormScreen title={t('settings.deletion.heading')}>
      <FactList
        facts={[
          { icon: 'eye-off-outline', text: t('settings.deletion.hidden') },
          {
            icon: 'calendar-outline',
            text: t('settings.deletion.erased', { date: formatErasureDate() }),
          },
          { icon: 'arrow-undo-outline', text: t('settings.deletion.cancel') },
        ]}
      />
      {codeRequest.isSuccess ? (
        <CodeDeletionForm email={account.email} />
      ) : (
        <>
          {account.hasPassword && <PasswordDeletionForm />}
          <Button
            label={t(account.hasPassword ? 'auth.useCode' : 'settings.deletion.sendCode')}
            variant={account.hasPassword ? 'text' : 'tinted'}
            isLoading={codeRequest.isPending}
            onPress={() => codeRequest.mutate(account.email)}
          />
        </>
      )}
    </AuthFormScreen>
  );
}
