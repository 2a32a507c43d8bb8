import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/report/ReportSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import type { Group } from '@/services/groups';
import { getConversationTitle } from '@/utils/messageText';

function getLeaveMessageKey({ role, memberCount }: Group) {
  if (memberCount === 1) return 'groups.info.leaveAsLastMessage';
  return role === 'owner' ? 'groups.info.leaveAsOwnerMessage' : 'groups.info.leaveMessage';
}

export function LeaveAndReportSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { leaveGroup, isPending } = useGroupActions(group.id);
  const [openSheet, setOpenSheet] = useState<'report' | 'leave'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      <SettingsSection>
        <SettingsRow
          variant="danger"
          icon="flag-outline"
          label={t('groups.info.report')}
          onPress={() => setOpenSheet('report')}
        />
        {group.membershipState === 'active' && (
          <SettingsRow
            variant="danger"
            icon="log-out-outline"
            label={t('groups.info.leave')}
            isLoading={isPending}
            onPress={() => setOpenSheet('leave')}
          />
        )}
      </SettingsSection>
      <ReportSheet
        target={openSheet === 'report' ? { type: 'group', id: group.id } : null}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'leave'}
        onClose={closeSheet}
        onConfirm={() => leaveGroup(() => router.dismissTo('/'))}
        title={t('groups.info.leaveTitle', { name: getConversationTitle(group) })}
        message={t(getLeaveMessageKey(group))}
        confirmLabel={t('groups.info.leaveConfirm')}
        isDestructive
      />
    </>
  );
}
