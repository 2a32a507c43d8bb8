import type { QueryClient } from '@tanstack/react-query';

import type { Story } from '@/services/stories';

import type { AccountCore } from './accountCore';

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

function removeCachedStory(queryClient: QueryClient, id: string): void {
  queryClient.setQueriesData<Story[]>({ queryKey: STORY_LISTS_QUERY_KEY }, (stories) =>
    stories?.filter((story) => story.id !== id),
  );
  void queryClient.resetQueries({ queryKey: [...STORY_QUERY_KEY, id] });
}

export function keepStoriesCurrent({ realtime, queryClient, addCleanup }: AccountCore): void {
  addCleanup(realtime.subscribe('story:new', () => void invalidateStories(queryClient)));
  addCleanup(realtime.subscribe('story:viewed', () => void invalidateStories(queryClient)));
  addCleanup(realtime.subscribe('story:deleted', ({ id }) => removeCachedStory(queryClient, id)));
}
