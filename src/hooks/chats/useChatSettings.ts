import { useMutation } from '@tanstack/react-query';

import { useAccountScope } from '@/hooks/useAccountScope';
import type { ChatSettingsUpdate } from '@/services/conversations';

/** Pins, archives or mutes a chat for the user, on all their devices. A failure shows a toast. */
export function useChatSettings(conversationId: string) {
  const { actions } = useAccountScope().chats;
  const { mutate, isPending } = useMutation({
    mutationFn: (update: ChatSettingsUpdate) => actions.updateChatSettings(conversationId, update),
  });
  return { updateChatSettings: (update: ChatSettingsUpdate) => mutate(update), isPending };
}
