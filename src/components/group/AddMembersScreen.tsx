import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { Header } from '@/components/ui/Header';
import { HeaderAction } from '@/components/ui/HeaderAction';
import { Screen } from '@/components/ui/Screen';
import { useFriendSelection } from '@/hooks/groups/useFriendSelection';
import { useGroupActions } from '@/hooks/groups/useGroupActions';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Group } from '@/services/groups';
import { listCurrentMembers } from '@/utils/groupRoles';
import { navigateBack } from '@/utils/navigation';

import { FriendPicker } from './FriendPicker';
import { GroupGate } from './GroupGate';

export function AddMembersScreen() {
  const { t } = useTranslation();
  return (
    <GroupGate title={t('groups.picker.title')} requiresAdmin>
      {(group) => <AddMembersForm group={group} />}
    </GroupGate>
  );
}

function AddMembersForm({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const members = listCurrentMembers(group.participants, userId);
  const selection = useFriendSelection(members.map(({ user }) => user.id));
  const { addMembers, isPending } = useGroupActions(group.id);

  return (
    <Screen edges={['top']}>
      <Header
        title={t('groups.picker.title')}
        right={
          <HeaderAction
            label={t('common.add')}
            isDisabled={selection.selectedIds.length === 0}
            isLoading={isPending}
            onPress={() => addMembers(selection.selectedIds, navigateBack)}
          />
        }
      />
      <ConnectionBanner />
      <FriendPicker selection={selection} />
    </Screen>
  );
}
