import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { UserListSkeleton } from '@/components/ui/UserListSkeleton';
import { useDevices } from '@/hooks/settings/useDevices';

import { DeviceRow } from './DeviceRow';
import { SettingsPage } from './SettingsPage';

function DeviceSections() {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, currentDevice, otherDevices, ...actions } = useDevices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOtherDevices = otherDevices.length > 0;

  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (!currentDevice) {
    return (
      <SettingsSection title={t('settings.devices.current')}>
        <UserListSkeleton rowCount={1} avatarSize={44} />
      </SettingsSection>
    );
  }
  return (
    <>
      <SettingsSection
        title={t('settings.devices.current')}
        footer={hasOtherDevices ? undefined : t('settings.devices.noOthers')}
      >
        <DeviceRow device={currentDevice} />
      </SettingsSection>
      {hasOtherDevices && (
        <SettingsSection title={t('settings.devices.others')} footer={t('settings.devices.footer')}>
          {otherDevices.map((device) => (
            <DeviceRow
              key={device.id}
              device={device}
              isSigningOut={device.id === actions.signingOutDeviceId}
              onSignOut={() => actions.signOutDevice(device.id)}
            />
          ))}
          <SettingsRow
            variant="danger"
            label={t('settings.devices.signOutOthers')}
            isLoading={actions.isSigningOutOthers}
            onPress={() => setIsSheetOpen(true)}
          />
        </SettingsSection>
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={actions.signOutOtherDevices}
        title={t('settings.devices.signOutOthersTitle')}
        message={t('settings.devices.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        isDestructive
      />
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.devices.title')}>
      <DeviceSections />
    </SettingsPage>
  );
}
