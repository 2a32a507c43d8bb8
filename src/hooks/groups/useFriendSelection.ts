import { useState } from 'react';

import { MAX_GROUP_MEMBER_COUNT } from '@/constants/limits.generated';
import { useFriendships } from '@/hooks/friends/useFriendships';
import { showToast } from '@/store/toast';
import { getErrorCodeText } from '@/utils/errors';

export type FriendSelection = ReturnType<typeof useFriendSelection>;

/** Selects friends to join the users in `memberIds`, up to the group size limit. */
export function useFriendSelection(memberIds: string[]) {
  const { friends: friendships, loadStatus, loadError, reload } = useFriendships();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const friends = friendships.map(({ user }) => user);
  // A user who stops being a friend, or whom another admin adds, drops out of the selection.
  const selectedUsers = toggledIds
    .filter((id) => !memberIds.includes(id))
    .flatMap((id) => friends.find((friend) => friend.id === id) ?? []);
  const selectedIds = selectedUsers.map(({ id }) => id);

  function toggleUser(userId: string) {
    if (selectedIds.includes(userId)) {
      setToggledIds(selectedIds.filter((id) => id !== userId));
    } else if (memberIds.length + selectedIds.length < MAX_GROUP_MEMBER_COUNT) {
      setToggledIds([...selectedIds, userId]);
    } else {
      showToast(getErrorCodeText('group_full'));
    }
  }

  return {
    loadStatus,
    loadError,
    reload,
    friends,
    memberIds,
    selectedUsers,
    selectedIds,
    toggleUser,
  };
}
