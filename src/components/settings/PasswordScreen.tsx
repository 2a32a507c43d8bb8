import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AccountLoadingScreen } from '@/components/auth/AccountLoadingScreen';
import { AuthFormScreen } from '@/components/auth/AuthFormScreen';
import { NewPasswordField, PasswordField } from '@/components/auth/fields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useCredentialActions } from '@/hooks/auth/useCredentialActions';
import { useAccount } from '@/hooks/useAccount';
import { useSubmittedForm } from '@/hooks/useSubmittedForm';
import { showToast } from '@/store/toast';
import { navigateBack } from '@/utils/navigation';

interface PasswordValues {
  currentPassword: string;
  newPassword: string;
}

export function PasswordScreen() {
  const { t } = useTranslation();
  const { reason } = useLocalSearchParams<{ reason?: 'revoked' }>();
  const { account, ...loadState } = useAccount();
  const { changePassword } = useCredentialActions();
  const { form, submission } = useSubmittedForm<PasswordValues>(
    { currentPassword: '', newPassword: '' },
    async ({ currentPassword, newPassword }) => {
      await changePassword({ currentPassword: currentPassword || null, newPassword });
      showToast(t('settings.password.saved'));
      navigateBack();
    },
  );

  if (!account) return <AccountLoadingScreen {...loadState} />;
  const mode = account.hasPassword ? 'change' : 'set';
  const messageMode = reason === 'revoked' ? reason : mode;
  return (
    <AuthFormScreen
      artwork="key"
      title={t(`settings.password.${mode}`)}
      message={t(`settings.password.${messageMode}Message`)}
    >
      {account.hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.currentPassword')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('settings.password.save')} submission={submission} />
    </AuthFormScreen>
  );
}
