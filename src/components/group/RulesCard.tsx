import { useTranslation } from 'react-i18next';

import { LinkedText } from '@/components/ui/LinkedText';
import { SettingsSection } from '@/components/ui/SettingsSection';

export function RulesCard({ rules }: { rules: string }) {
  const { t } = useTranslation();
  return (
    <SettingsSection title={t('groups.rules.title')}>
      <LinkedText text={rules} variant="subhead" className="px-4 py-3.5" />
    </SettingsSection>
  );
}
