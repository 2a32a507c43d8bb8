import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useDataSavingSettings } from '@/hooks/media/useDataSavingSettings';
import { MAX_CACHE_BYTES } from '@/sync/mediaCache';
import { formatBytes } from '@/utils/fileSize';

import { SettingsPage } from './SettingsPage';

const AUTO_DOWNLOAD_OPTIONS = [
  { value: 'wifi', icon: 'wifi-outline' },
  { value: 'always', icon: 'cellular-outline' },
  { value: 'never', icon: 'ban-outline' },
] as const;

export function DataSavingScreen() {
  const { t } = useTranslation();
  const { autoDownload, lowData, cacheBytes, updateSettings, clearCache } = useDataSavingSettings();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const cacheSize = formatBytes(cacheBytes);

  return (
    <SettingsPage title={t('settings.dataSaving')}>
      <SettingsSection
        title={t('media.settings.autoDownload')}
        footer={t(`media.settings.autoDownloadFooters.${autoDownload}`)}
      >
        {AUTO_DOWNLOAD_OPTIONS.map(({ value, icon }) => (
          <SettingsRow
            key={value}
            variant="radio"
            icon={icon}
            label={t(`media.settings.autoDownloadOptions.${value}`)}
            isChecked={value === autoDownload}
            onPress={() => updateSettings({ autoDownload: value })}
          />
        ))}
      </SettingsSection>
      <SettingsSection footer={t('media.settings.lowDataFooter')}>
        <SettingsRow
          variant="switch"
          icon="speedometer-outline"
          label={t('media.settings.lowData')}
          isChecked={lowData}
          onPress={() => updateSettings({ lowData: !lowData })}
        />
      </SettingsSection>
      <SettingsSection
        title={t('media.settings.storage')}
        footer={t('media.settings.storageFooter', { size: formatBytes(MAX_CACHE_BYTES) })}
      >
        <SettingsRow
          variant="action"
          icon="trash-outline"
          label={t('media.settings.clearCache')}
          value={cacheSize}
          isDisabled={cacheBytes === 0}
          onPress={() => setIsConfirmingClear(true)}
        />
      </SettingsSection>
      <ConfirmSheet
        isOpen={isConfirmingClear}
        onClose={() => setIsConfirmingClear(false)}
        onConfirm={() => void clearCache()}
        title={t('media.settings.clearTitle', { size: cacheSize })}
        message={t('media.settings.clearMessage')}
        confirmLabel={t('media.settings.clear')}
      />
    </SettingsPage>
  );
}
