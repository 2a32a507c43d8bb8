import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { deleteStory, fetchStoryViews, recordStoryView, type Story } from '@/services/stories';
import { invalidateStories, STORY_VIEWS_QUERY_KEY, updateCachedStory } from '@/store/stories';
import { showToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

export function useStoryActions(story: Story) {
  const { t } = useTranslation();
  const { http, queryClient, chats } = useAccountScope();
  const view = useMutation({
    mutationFn: () => recordStoryView(http, story.id),
    onMutate: () => updateCachedStory(queryClient, story.id, { isSeen: true }),
    // The user did not ask for this request. After a failure the story shows as unseen again.
    meta: { isErrorInline: true },
  });
  const reaction = useMutation({
    mutationFn: (emoji: string) => recordStoryView(http, story.id, emoji),
    onMutate: () => triggerHaptic(),
    onSuccess(_result, emoji) {
      updateCachedStory(queryClient, story.id, { isSeen: true, ownReaction: emoji });
      showToast(t('stories.reactionSent', { emoji }));
    },
  });
  const reply = useMutation({
    async mutationFn(body: string) {
      const conversationId = await chats.actions.ensureDirectConversation(story.authorId);
      await chats.outbox.enqueueMessage(conversationId, { kind: 'text', body, storyId: story.id });
    },
    onSuccess: () => showToast(t('stories.replySent')),
  });
  const deletion = useMutation({
    mutationFn: () => deleteStory(http, story.id),
    onSuccess: () => invalidateStories(queryClient),
  });
  return { view, reaction, reply, deletion };
}

export function useStoryViews(storyId: string) {
  const { http } = useAccountScope();
  const query = useQuery({
    queryKey: [...STORY_VIEWS_QUERY_KEY, storyId],
    queryFn: () => fetchStoryViews(http, storyId),
  });
  return { ...getLoadState(query), views: query.data ?? [] };
}
