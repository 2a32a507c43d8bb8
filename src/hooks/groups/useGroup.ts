import { useParticipants } from '@/hooks/chats/useChatState';
import { useLoadedConversation } from '@/hooks/chats/useLoadedConversation';
import type { Group } from '@/services/groups';

/** `group` is undefined until both the conversation and its participants are cached. */
export function useGroup(groupId: string) {
  const { conversation, loadError, reload } = useLoadedConversation(groupId);
  const participants = useParticipants(groupId);
  const group: Group | undefined =
    conversation && participants.length > 0 ? { ...conversation, participants } : undefined;
  return { group, loadError, reload };
}
