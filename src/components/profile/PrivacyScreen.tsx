import { useTranslation } from 'react-i18next';

import { SettingsPage } from '@/components/settings/SettingsPage';
import { SettingsSkeleton } from '@/components/settings/SettingsSkeleton';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { VISIBILITY_ICONS } from '@/components/ui/visibilityIcons';
import { usePrivacy } from '@/hooks/profile/usePrivacy';

const SETTING_NAMES = ['profileVis', 'timelineVis', 'storiesVis'] as const;
const VISIBILITIES = ['everyone', 'friends', 'onlyMe'] as const;

function PrivacySections() {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, privacy, pendingChange, updatePrivacy } = usePrivacy();

  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  if (!privacy) {
    return <SettingsSkeleton sectionCount={SETTING_NAMES.length} rowCount={VISIBILITIES.length} />;
  }
  return SETTING_NAMES.map((name) => (
    <SettingsSection
      key={name}
      title={t(`profile.privacy.${name}.title`)}
      footer={t(`profile.privacy.${name}.footer`)}
    >
      {VISIBILITIES.map((visibility) => (
        <SettingsRow
          key={visibility}
          variant="radio"
          icon={`${VISIBILITY_ICONS[visibility]}-outline`}
          label={t(`profile.visibility.${visibility}`)}
          isChecked={privacy[name] === visibility}
          isLoading={pendingChange?.[name] === visibility}
          onPress={() => updatePrivacy({ [name]: visibility })}
        />
      ))}
    </SettingsSection>
  ));
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('profile.privacy.title')}>
      <PrivacySections />
    </SettingsPage>
  );
}
