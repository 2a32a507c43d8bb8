import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';

/** A failure shows no error: the rules appear again when the chat is next opened. */
export function useMarkRulesSeen(groupId: string): () => void {
  const { actions } = useAccountScope().chats;
  const { mutate } = useMutation({
    mutationFn: () => actions.updateChatSettings(groupId, { hasSeenRules: true }),
    meta: { isErrorInline: true },
  });
  return () => mutate();
}
