import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useAppearance } from '@/hooks/settings/useAppearance';

import { SettingsPage } from './SettingsPage';

const OPTIONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function AppearanceScreen() {
  const { t } = useTranslation();
  const { preference, setPreference } = useAppearance();

  return (
    <SettingsPage title={t('settings.appearance.title')}>
      <SettingsSection footer={t('settings.appearance.footer')}>
        {OPTIONS.map(({ value, icon }) => (
          <SettingsRow
            key={value}
            variant="radio"
            icon={icon}
            label={t(`settings.appearance.${value}`)}
            isChecked={value === preference}
            onPress={() => void setPreference(value)}
          />
        ))}
      </SettingsSection>
    </SettingsPage>
  );
}
