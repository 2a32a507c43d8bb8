import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useUnreadActivityCount } from '@/hooks/notifications/useActivities';

export function ActivityButton() {
  const { t } = useTranslation();
  const count = useUnreadActivityCount();
  return (
    <IconButton
      icon="notifications-outline"
      variant="tinted"
      accessibilityLabel={
        count > 0
          ? t('notifications.activity.titleWithCount', { count })
          : t('notifications.activity.title')
      }
      badgeCount={count}
      onPress={() => router.navigate('/activity')}
    />
  );
}
