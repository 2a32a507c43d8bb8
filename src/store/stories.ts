import { matchQuery, type QueryClient } from '@tanstack/react-query';

import type { Story } from '@/services/stories';

import type { AccountScope } from './accountScope';

const STORIES_QUERY_KEY = ['stories'];
export const STORY_LISTS_QUERY_KEY = [...STORIES_QUERY_KEY, 'list'];
export const STORY_QUERY_KEY = [...STORIES_QUERY_KEY, 'item'];
export const STORY_VIEWS_QUERY_KEY = [...STORIES_QUERY_KEY, 'views'];

export function invalidateStories(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STORIES_QUERY_KEY });
}

export function updateCachedStory(queryClient: QueryClient, id: string, change: Partial<Story>) {
  queryClient.setQueriesData<Story[]>({ queryKey: STORY_LISTS_QUERY_KEY }, (stories) =>
    stories?.map((story) => (story.id === id ? { ...story, ...change } : story)),
  );
}

export function removeCachedStory(queryClient: QueryClient, id: string): void {
  queryClient.setQueriesData<Story[]>({ queryKey: STORY_LISTS_QUERY_KEY }, (stories) =>
    stories?.filter((story) => story.id !== id),
  );
  void queryClient.resetQueries({ queryKey: [...STORY_QUERY_KEY, id] });
}

function listStoryMediaIds(queryClient: QueryClient): string[] {
  return queryClient
    .getQueriesData<Story[]>({ queryKey: STORY_LISTS_QUERY_KEY })
    .flatMap(([, stories = []]) => stories.map((story) => story.media.id));
}

/** Deletes a story's files once no list has it: it has expired, or was deleted or hidden. */
function removeEndedStoryMedia({ queryClient, mediaCache }: AccountScope): () => void {
  let mediaIds = listStoryMediaIds(queryClient);
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'updated' || !matchQuery({ queryKey: STORY_LISTS_QUERY_KEY }, query)) return;
    const currentIds = listStoryMediaIds(queryClient);
    void mediaCache.removeMedia(mediaIds.filter((id) => !currentIds.includes(id)));
    mediaIds = currentIds;
  });
}

export function keepStoriesCurrent(scope: AccountScope): void {
  const { realtime, queryClient, addCleanup } = scope;
  addCleanup(removeEndedStoryMedia(scope));
  addCleanup(realtime.subscribe('story:new', () => void invalidateStories(queryClient)));
  addCleanup(realtime.subscribe('story:viewed', () => void invalidateStories(queryClient)));
  addCleanup(realtime.subscribe('story:deleted', ({ id }) => removeCachedStory(queryClient, id)));
}
