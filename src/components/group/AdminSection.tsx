import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import type { Group } from '@/services/groups';

export function AdminSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { setOnlyAdminsSend, isPending } = useGroupActions(group.id);

  return (
    <SettingsSection>
      {group.rules === null && (
        <SettingsRow
          icon="document-text-outline"
          label={t('groups.info.addRules')}
          onPress={() => router.navigate(`/chat/${group.id}/edit`)}
        />
      )}
      <SettingsRow
        variant="switch"
        icon="megaphone-outline"
        label={t('groups.info.onlyAdminsSend')}
        description={t('groups.info.onlyAdminsSendDescription')}
        isChecked={group.onlyAdminsSend}
        isLoading={isPending}
        onPress={() => setOnlyAdminsSend(!group.onlyAdminsSend)}
      />
    </SettingsSection>
  );
}
