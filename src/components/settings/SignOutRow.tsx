import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useUnsentMessageCount } from '@/hooks/chats/useChatState';
import { useSession } from '@/hooks/useAppEnvironment';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSession((session) => session.signOut);
  const unsentCount = useUnsentMessageCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SettingsRow
        variant="action"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => void signOut()}
        title={t('settings.signOutTitle')}
        message={
          unsentCount > 0
            ? t('settings.signOutUnsent', { count: unsentCount })
            : t('settings.signOutMessage')
        }
        isDestructive={unsentCount > 0}
        confirmLabel={t('settings.signOut')}
      />
    </>
  );
}
