import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useAppEnvironment } from '@/hooks/useAppEnvironment';
import { useOpenUrl } from '@/hooks/useOpenUrl';

const ROWS = [
  { linkName: 'supportUrl', icon: 'help-circle-outline', labelKey: 'settings.support' },
  { linkName: 'termsUrl', icon: 'document-text-outline', labelKey: 'settings.terms' },
  { linkName: 'privacyUrl', icon: 'shield-checkmark-outline', labelKey: 'settings.privacyPolicy' },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const { links } = useAppEnvironment();
  const openUrl = useOpenUrl();
  const configuredRows = ROWS.flatMap((row) => {
    const url = links[row.linkName];
    return url ? { ...row, url } : [];
  });

  if (configuredRows.length === 0) return null;
  return (
    <SettingsSection title={t('settings.aboutSection')}>
      {configuredRows.map(({ icon, labelKey, url }) => (
        <SettingsRow
          key={labelKey}
          variant="external"
          icon={icon}
          label={t(labelKey)}
          onPress={() => openUrl(url)}
        />
      ))}
    </SettingsSection>
  );
}
