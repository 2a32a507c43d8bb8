import { useEffect } from 'react';

import { useMessages } from '@/hooks/chats/useMessages';
import { useAccountScope } from '@/hooks/useAccountScope';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import type { Media } from '@/services/media';
import type { Message } from '@/services/messages';
import { fetchSharedMedia, type SharedMediaCategory } from '@/services/sharedMedia';

const KINDS_BY_CATEGORY: Record<SharedMediaCategory, Message['kind'][]> = {
  photosAndVideos: ['image', 'video'],
  files: ['file'],
  voiceNotes: ['voice'],
};

export type SharedMessage = Message & { media: Media };

function isDisplayed(message: Message): message is SharedMessage {
  return message.media !== null && !message.isCollapsed;
}

/**
 * Returns a chat's attachments, newest first. The pages are not stored, because a stored copy could
 * outlive a deletion. Until they load, and offline, the list comes from the cached messages.
 */
export function useSharedMedia(
  conversationId: string,
  category: SharedMediaCategory,
): PagedQuery<SharedMessage> {
  const { http, chats, queryClient } = useAccountScope();
  const { messages: cachedMessages } = useMessages(conversationId);
  const query = usePagedQuery({
    queryKey: ['sharedMedia', conversationId, category],
    fetchPage: (cursor) => fetchSharedMedia(http, conversationId, category, cursor),
    isTransient: true,
  });

  useEffect(
    () =>
      chats.cache.subscribeToMessages((message) => {
        const isAffected = KINDS_BY_CATEGORY[category].includes(message.kind);
        if (message.conversationId !== conversationId || !isAffected) return;
        void queryClient.invalidateQueries({ queryKey: ['sharedMedia', conversationId, category] });
      }),
    [chats, queryClient, conversationId, category],
  );

  if (query.loadStatus === 'ready') return { ...query, items: query.items.filter(isDisplayed) };
  const items = cachedMessages
    .filter(({ kind }) => KINDS_BY_CATEGORY[category].includes(kind))
    .filter(isDisplayed)
    .reverse();
  return { ...query, items, loadStatus: items.length > 0 ? 'ready' : query.loadStatus };
}
