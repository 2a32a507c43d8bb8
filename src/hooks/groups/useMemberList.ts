import { useMemo, useState } from 'react';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { Group } from '@/services/groups';
import { listCurrentMembers } from '@/utils/groupRoles';

/** Returns the current members in display order, and the one whose menu is open. */
export function useMemberList({ participants }: Group) {
  const { userId } = useAccountScope();
  const [selectedUserId, selectMember] = useState<string>();
  const members = useMemo(() => listCurrentMembers(participants, userId), [participants, userId]);

  return {
    members,
    selectedMember: members.find(({ user }) => user.id === selectedUserId),
    selectMember,
    clearSelection: () => selectMember(undefined),
  };
}
