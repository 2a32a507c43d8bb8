import { format, isToday } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { Device } from '@/services/account';

const DATE_FORMAT = 'd MMM yyyy';

interface DeviceRowProps {
  device: Device;
  /** Omitted for the current device. */
  onSignOut?: () => void;
  isSigningOut?: boolean;
}

export function DeviceRow({ device, onSignOut, isSigningOut }: DeviceRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = device.name ?? t('settings.devices.unknown');

  return (
    <View className="flex-row items-center gap-3 py-3 pe-2 ps-4">
      <View className="size-11 items-center justify-center rounded-2xl bg-accent-tint">
        <Icon name="phone-portrait-outline" tone="accent" />
      </View>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="footnote" tone="secondary">
          {t('settings.devices.signedIn', { date: format(device.createdAt, DATE_FORMAT) })}
        </Text>
        {!device.isCurrent && (
          <Text variant="footnote" tone="secondary">
            {isToday(device.lastActiveAt)
              ? t('settings.devices.activeToday')
              : t('settings.devices.lastActive', {
                  date: format(device.lastActiveAt, DATE_FORMAT),
                })}
          </Text>
        )}
      </View>
      {onSignOut && (
        <>
          <IconButton
            icon="log-out-outline"
            tone="danger"
            accessibilityLabel={t('settings.devices.signOutDevice', { name })}
            isLoading={isSigningOut}
            onPress={() => setIsSheetOpen(true)}
          />
          <ConfirmSheet
            isOpen={isSheetOpen}
            onClose={() => setIsSheetOpen(false)}
            onConfirm={onSignOut}
            title={t('settings.devices.signOutTitle', { name })}
            message={t('settings.devices.signOutMessage')}
            confirmLabel={t('settings.signOut')}
            isDestructive
          />
        </>
      )}
    </View>
  );
}
