import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/ui/PromptCard';
import { useConfirmEmailPrompt } from '@/hooks/auth/useConfirmEmailPrompt';

export function ConfirmEmailPrompt() {
  const { t } = useTranslation();
  const { unconfirmedEmail, dismissPrompt } = useConfirmEmailPrompt();

  if (!unconfirmedEmail) return null;
  return (
    <PromptCard
      artwork="mail"
      title={t('auth.confirmPromptTitle')}
      message={unconfirmedEmail}
      dismissLabel={t('auth.confirmPromptDismiss')}
      onPress={() => router.navigate('/confirm-email')}
      onDismiss={dismissPrompt}
    />
  );
}
