import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getLoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { HttpClient } from '@/services/http';
import { fetchStories, fetchStory } from '@/services/stories';
import { STORY_LISTS_QUERY_KEY, STORY_QUERY_KEY } from '@/store/stories';
import { getStoryRing, groupStories } from '@/utils/storyGroups';

import { useUnexpiredStories } from './useUnexpiredStories';

function createListQuery(http: HttpClient, authorId?: string) {
  return queryOptions({
    queryKey: [...STORY_LISTS_QUERY_KEY, authorId ?? 'friends'],
    queryFn: () => fetchStories(http, authorId),
  });
}

/** Returns the stories of `authorId`, or those of the account and its friends. */
export function useStories(authorId?: string) {
  const { http, userId } = useAccountScope();
  const query = useQuery(createListQuery(http, authorId));
  const stories = useUnexpiredStories(query.data);
  const groups = useMemo(() => {
    // The author has no view of their own story, and it needs no attention.
    const markedStories = stories.map((story) =>
      story.authorId === userId ? { ...story, isSeen: true } : story,
    );
    return groupStories(markedStories);
  }, [stories, userId]);

  return {
    ...getLoadState(query),
    isFetching: query.isFetching,
    groups,
    ownGroup: groups.find((group) => group.author.id === userId),
    friendGroups: groups.filter((group) => group.author.id !== userId),
  };
}

/** Returns the ring of a friend's avatar in a list. All rows share one request. */
export function useStoryRing(friendId: string | undefined) {
  const { data } = useQuery({
    ...createListQuery(useAccountScope().http),
    select: (stories) => stories.filter((story) => story.authorId === friendId),
    refetchOnMount: false,
  });
  return getStoryRing(groupStories(useUnexpiredStories(data))[0]);
}

/** Returns one story, which is undefined once it has expired or is no longer visible. */
export function useStory(storyId: string) {
  const { http } = useAccountScope();
  const query = useQuery({
    queryKey: [...STORY_QUERY_KEY, storyId],
    queryFn: () => fetchStory(http, storyId),
  });
  const [story] = useUnexpiredStories(useMemo(() => query.data && [query.data], [query.data]));
  return { ...getLoadState(query), story };
}
