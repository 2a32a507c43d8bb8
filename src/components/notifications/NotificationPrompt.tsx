import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/ui/PromptCard';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useDismissal } from '@/hooks/useDismissal';

interface NotificationPromptProps {
  /** Shown while this prompt is not due, so that two prompts never stack. */
  fallback?: ReactNode;
}

/** Offers the system's permission prompt, until the user has answered or dismissed it. */
export function NotificationPrompt({ fallback = null }: NotificationPromptProps) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const { isDismissed, dismissPrompt } = useDismissal('isNotificationPromptDismissed');

  if (isDismissed || permission !== 'undetermined') return fallback;
  return (
    <PromptCard
      artwork="bell"
      title={t('notifications.turnOn')}
      message={t('notifications.promptMessage')}
      dismissLabel={t('notifications.promptDismiss')}
      onPress={() => void requestPermission().then(dismissPrompt)}
      onDismiss={dismissPrompt}
    />
  );
}
