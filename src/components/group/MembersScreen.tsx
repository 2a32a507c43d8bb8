import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { PageList } from '@/components/ui/PageList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useMemberList } from '@/hooks/groups/useMemberList';
import type { Group } from '@/services/groups';
import { canManageGroup } from '@/utils/groupRoles';
import { matchesUser } from '@/utils/search';

import { GroupGate } from './GroupGate';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';
import { NoMatchState } from './NoMatchState';

export function MembersScreen() {
  const { t } = useTranslation();
  return (
    <GroupGate title={t('groups.members.title')}>
      {(group) => <MemberList group={group} />}
    </GroupGate>
  );
}

function MemberList({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { members, selectedMember, selectMember, clearSelection } = useMemberList(group);

  return (
    <Screen edges={['top']}>
      <Header
        title={t('groups.memberCount', { count: members.length })}
        right={
          canManageGroup(group) && (
            <IconButton
              icon="person-add-outline"
              accessibilityLabel={t('groups.picker.title')}
              onPress={() => router.navigate(`/chat/${group.id}/add-members`)}
            />
          )
        }
      />
      <ConnectionBanner />
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('groups.members.search')}
        className="mx-4 mb-1"
      />
      <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
        <PageList
          data={members.filter(({ user }) => matchesUser(user, query))}
          keyExtractor={({ user }) => user.id}
          renderItem={({ item }) => <MemberRow member={item} onSelect={selectMember} />}
          ListEmptyComponent={<NoMatchState query={query} />}
        />
      </KeyboardAvoidingView>
      <MemberMenu group={group} member={selectedMember} onClose={clearSelection} />
    </Screen>
  );
}
