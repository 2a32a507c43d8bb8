import { useShallow } from 'zustand/react/shallow';

import { useChatState } from '@/hooks/chats/useChatState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Participant } from '@/services/conversations';
import type { Message } from '@/services/messages';
import type { UserSummary } from '@/services/users';
import type { NameContext } from '@/utils/messageText';

import { useConversationView } from './useConversationView';

/** Selects from the open conversation's current and former members, with a shallow comparison. */
function useParticipantSelection<Selection>(
  selector: (participants: Participant[]) => Selection,
): Selection {
  const { conversationId } = useConversationView();
  return useChatState(useShallow((state) => selector(state.participants[conversationId] ?? [])));
}

export function useUsers(userIds: string[]): UserSummary[] {
  return useParticipantSelection((participants) =>
    participants.map(({ user }) => user).filter(({ id }) => userIds.includes(id)),
  );
}

/** The names that the preview, the quote or the system line of `message` needs. */
export function useNameContext(message: Message | null | undefined): NameContext {
  const { userId } = useAccountScope();
  const event = message?.systemEvent;
  const namedUserIds = event && 'userIds' in event ? event.userIds : [];
  return { userId, users: useUsers(message ? [message.senderId, ...namedUserIds] : []) };
}

/** A former member has no role. */
export function useMemberRole(userId: string): Participant['role'] | undefined {
  return useParticipantSelection(
    (participants) =>
      participants.find(
        ({ user, membershipState }) => user.id === userId && membershipState === 'active',
      )?.role,
  );
}

/** The current members, other than the user, with whom no block exists. */
export function useOtherMembers(): UserSummary[] {
  const { userId } = useAccountScope();
  return useParticipantSelection((participants) =>
    participants
      .filter(({ membershipState, isBlocked }) => membershipState === 'active' && !isBlocked)
      .map(({ user }) => user)
      .filter(({ id, isDeleted }) => id !== userId && !isDeleted),
  );
}

/** The users, other than its sender, who have seen `message`. */
export function useReaders({ senderId, sequenceNumber }: Message): UserSummary[] {
  return useParticipantSelection((participants) =>
    participants
      .filter(({ user, isBlocked }) => user.id !== senderId && !isBlocked)
      .filter(({ joinedSequence }) => joinedSequence < sequenceNumber)
      .filter(({ lastReadSequence }) => sequenceNumber <= lastReadSequence)
      .map(({ user }) => user),
  );
}
