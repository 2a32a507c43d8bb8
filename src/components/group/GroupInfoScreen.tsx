import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { SharedMediaSection } from '@/components/sharedMedia/SharedMediaSection';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { PageScrollView } from '@/components/ui/PageScrollView';
import { Screen } from '@/components/ui/Screen';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { Text } from '@/components/ui/Text';
import type { Group } from '@/services/groups';
import { canManageGroup } from '@/utils/groupRoles';
import { getConversationTitle } from '@/utils/messageText';

import { AdminSection } from './AdminSection';
import { GroupActionBar } from './GroupActionBar';
import { GroupGate } from './GroupGate';
import { GROUP_AVATAR_SIZE, GroupHeading } from './GroupHeading';
import { GroupSkeleton } from './GroupSkeleton';
import { LeaveAndReportSection } from './LeaveAndReportSection';
import { MembersSection } from './MembersSection';
import { RulesCard } from './RulesCard';

export function GroupInfoScreen() {
  const { t } = useTranslation();
  return (
    <GroupGate title={t('groups.info.title')} skeleton={<GroupSkeleton />}>
      {(group) => <GroupInfo group={group} />}
    </GroupGate>
  );
}

/** Says why the user cannot send. It is absent while they can. */
function RestrictionNote({ group }: { group: Group }) {
  const { t } = useTranslation();
  if (group.sendRestriction === null) return null;
  return (
    <SettingsSection>
      <Text role="status" variant="subhead" tone="secondary" className="px-4 py-3.5 text-center">
        {t(`groups.info.restrictions.${group.membershipState}`)}
      </Text>
    </SettingsSection>
  );
}

function GroupInfo({ group }: { group: Group }) {
  const { t } = useTranslation();
  const isMember = group.membershipState === 'active';
  const canManage = canManageGroup(group);
  const members = t('groups.memberCount', { count: group.memberCount });

  return (
    <Screen background="page" edges={['top']}>
      <Header
        title={t('groups.info.title')}
        right={
          canManage && (
            <HeaderAction
              label={t('common.edit')}
              onPress={() => router.navigate(`/chat/${group.id}/edit`)}
            />
          )
        }
      />
      <ConnectionBanner />
      <PageScrollView>
        <GroupHeading
          avatar={<ConversationAvatar conversation={group} size={GROUP_AVATAR_SIZE} />}
          name={getConversationTitle(group)}
          subtitle={isMember ? t('groups.info.subtitle', { members }) : t('groups.info.readOnly')}
        />
        {isMember && <GroupActionBar group={group} />}
        <RestrictionNote group={group} />
        {group.rules !== null && <RulesCard rules={group.rules} />}
        <SharedMediaSection conversationId={group.id} />
        {canManage && <AdminSection group={group} />}
        {isMember && <MembersSection group={group} />}
        <LeaveAndReportSection group={group} />
      </PageScrollView>
    </Screen>
  );
}
