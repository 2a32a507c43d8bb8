import { useTranslation } from 'react-i18next';

import { SettingsPage } from '@/components/settings/SettingsPage';
import { SettingsSkeleton } from '@/components/settings/SettingsSkeleton';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { PermissionNote } from '@/components/ui/PermissionNote';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { useNotificationPreferences } from '@/hooks/notifications/useNotificationPreferences';

const PREFERENCE_ROWS = [
  { name: 'dm', icon: 'chatbubbles-outline' },
  { name: 'comments', icon: 'chatbubble-outline' },
  { name: 'reactions', icon: 'heart-outline' },
  { name: 'stories', icon: 'aperture-outline' },
] as const;

function PermissionSection() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'denied') {
    return (
      <PermissionNote
        icon="notifications-off-outline"
        text={t('notifications.permissionDenied')}
        className="mx-4 mb-3 mt-2"
      />
    );
  }
  if (permission !== 'undetermined') return null;
  return (
    <SettingsSection footer={t('notifications.permissionUndetermined')}>
      <SettingsRow
        variant="action"
        icon="notifications-outline"
        label={t('notifications.turnOn')}
        onPress={() => void requestPermission()}
      />
    </SettingsSection>
  );
}

function PreferenceSection() {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, preferences, updatePreferences } =
    useNotificationPreferences();

  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (!preferences) {
    return <SettingsSkeleton sectionCount={1} rowCount={PREFERENCE_ROWS.length} />;
  }
  return (
    <SettingsSection title={t('notifications.typesTitle')} footer={t('notifications.typesFooter')}>
      {PREFERENCE_ROWS.map(({ name, icon }) => (
        <SettingsRow
          key={name}
          variant="switch"
          icon={icon}
          label={t(`notifications.types.${name}.label`)}
          description={t(`notifications.types.${name}.description`)}
          isChecked={preferences[name]}
          onPress={() => updatePreferences({ [name]: !preferences[name] })}
        />
      ))}
    </SettingsSection>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('notifications.title')}>
      <PermissionSection />
      <PreferenceSection />
    </SettingsPage>
  );
}
