import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountScope } from '@/hooks/useAccountScope';
import { updateDeviceSettings, type DeviceSettings } from '@/store/dataSaving';
import { showToast } from '@/store/toast';

export function useDataSavingSettings() {
  const { t } = useTranslation();
  const { deviceSettings, mediaCache, adapters } = useAccountScope();
  const settings = useStore(deviceSettings);
  const cacheBytes = useSyncExternalStore(
    (listener) => mediaCache.subscribeToTotalBytes(listener),
    () => mediaCache.getTotalBytes(),
  );

  return {
    ...settings,
    cacheBytes,

    updateSettings(changes: Partial<DeviceSettings>): void {
      updateDeviceSettings(deviceSettings, changes).catch(() =>
        showToast(t('errors.storage_failed')),
      );
    },

    async clearCache(): Promise<void> {
      try {
        await Promise.all([mediaCache.clearFiles(), adapters.files.deleteTemporaryFiles()]);
        showToast(t('media.settings.cleared'));
      } catch {
        showToast(t('errors.unknown'));
      }
    },
  };
}
