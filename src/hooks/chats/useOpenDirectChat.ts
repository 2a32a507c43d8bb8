import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useAccountScope } from '@/hooks/useAccountScope';

/** `navigation: 'replace'` removes the current screen from the stack. A failure shows a toast. */
export function useOpenDirectChat(navigation: 'push' | 'replace' = 'push') {
  const { actions } = useAccountScope().chats;
  const { mutate, isPending } = useMutation({
    mutationFn: (peerId: string) => actions.ensureDirectConversation(peerId),
  });

  function openDirectChat(peerId: string): void {
    if (isPending) return;
    mutate(peerId, { onSuccess: (id) => router[navigation](`/chat/${id}`) });
  }

  return { openDirectChat, isPending };
}
