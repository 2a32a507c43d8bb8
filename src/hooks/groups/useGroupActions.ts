import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchConversation } from '@/services/conversations';
import * as groups from '@/services/groups';

/** Each action caches the changed group. A failure shows a toast. */
export function useGroupActions(groupId: string) {
  const { http, chats, userId: ownUserId } = useAccountScope();
  const { mutate, isPending } = useMutation({
    mutationFn: (sendRequest: () => Promise<groups.Group>) =>
      chats.synchronizer.changeConversation(groupId, sendRequest),
  });

  function removeMember(userId: string, onSuccess?: () => void) {
    async function sendRequest() {
      await groups.removeMember(http, groupId, userId);
      return fetchConversation(http, groupId);
    }
    mutate(sendRequest, { onSuccess });
  }

  return {
    isPending,
    removeMember,
    leaveGroup: (onSuccess: () => void) => removeMember(ownUserId, onSuccess),
    addMembers: (userIds: string[], onSuccess: () => void) =>
      mutate(() => groups.addMembers(http, groupId, userIds), { onSuccess }),
    changeRole: (userId: string, role: groups.MemberRole) =>
      mutate(() => groups.changeMemberRole(http, groupId, userId, role)),
    setOnlyAdminsSend: (onlyAdminsSend: boolean) =>
      mutate(() => groups.updateGroup(http, groupId, { onlyAdminsSend })),
  };
}
