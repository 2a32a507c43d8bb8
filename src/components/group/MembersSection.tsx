import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/SettingsRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { useMemberList } from '@/hooks/groups/useMemberList';
import type { Group } from '@/services/groups';

import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';

const PREVIEW_MEMBER_COUNT = 8;

export function MembersSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { members, selectedMember, selectMember, clearSelection } = useMemberList(group);

  return (
    <>
      <SettingsSection title={t('groups.memberCount', { count: members.length })}>
        {members.slice(0, PREVIEW_MEMBER_COUNT).map((member) => (
          <MemberRow key={member.user.id} member={member} onSelect={selectMember} />
        ))}
        {members.length > PREVIEW_MEMBER_COUNT && (
          <SettingsRow
            icon="people-outline"
            label={t('groups.info.seeAllMembers', { count: members.length })}
            onPress={() => router.navigate(`/chat/${group.id}/members`)}
          />
        )}
      </SettingsSection>
      <MemberMenu group={group} member={selectedMember} onClose={clearSelection} />
    </>
  );
}
