import { useStore } from 'zustand';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { PresenceState, TypingUser } from '@/sync/presenceTracker';

const NO_TYPING_USERS: TypingUser[] = [];

function usePresenceState<Selection>(selector: (state: PresenceState) => Selection): Selection {
  return useStore(useAccountScope().presence.store, selector);
}

export function useIsOnline(userId: string | undefined): boolean {
  return usePresenceState(
    (state) => userId !== undefined && state.presenceByUserId[userId]?.online === true,
  );
}

export function useOnlineCount(userIds: string[]): number {
  return usePresenceState(
    (state) => userIds.filter((userId) => state.presenceByUserId[userId]?.online).length,
  );
}

export function useTypingUsers(conversationId: string): TypingUser[] {
  return usePresenceState(
    (state) => state.typingUsersByConversationId[conversationId] ?? NO_TYPING_USERS,
  );
}
