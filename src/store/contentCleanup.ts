// Deletes the cached posts, comments, stories and profiles that the account may no longer see.
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { fetchUnavailableContent, type ContentKind } from '@/services/content';
import type { Story, StoryView } from '@/services/stories';
import { TaskQueue } from '@/sync/taskQueue';

import type { AccountScope } from './accountScope';
import { subscribeToReconnection } from './connection';
import { listPagedItems, removePagedItem } from './pagedCache';
import { discardPost, postKeys } from './posts';
import { PROFILE_QUERY_KEY } from './profiles';
import {
  removeCachedStory,
  STORY_LISTS_QUERY_KEY,
  STORY_QUERY_KEY,
  STORY_VIEWS_QUERY_KEY,
} from './stories';

interface CachedContent {
  listIds: (queryClient: QueryClient) => string[];
  removeContent: (scope: AccountScope, id: string) => void;
}

/** Returns the id that follows `prefix` in the key of each query with data. */
function listKeyIds(queryClient: QueryClient, prefix: QueryKey): string[] {
  return queryClient
    .getQueriesData({ queryKey: prefix })
    .flatMap(([queryKey, data]) => (data ? String(queryKey[prefix.length]) : []));
}

function listArrayItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient.getQueriesData<Item[]>({ queryKey }).flatMap(([, items = []]) => items);
}

function listPagedIds(queryClient: QueryClient, queryKey: QueryKey): string[] {
  return listPagedItems<{ id: string }>(queryClient, queryKey).map(({ id }) => id);
}

function listOpenedPostIds(queryClient: QueryClient): string[] {
  return [...new Set(listKeyIds(queryClient, postKeys.details))];
}

const CACHED_CONTENT: Record<ContentKind, CachedContent> = {
  post: {
    listIds: (queryClient) => [
      ...listPagedIds(queryClient, postKeys.lists),
      ...listOpenedPostIds(queryClient),
    ],
    removeContent: discardPost,
  },
  comment: {
    listIds: (queryClient) =>
      listOpenedPostIds(queryClient).flatMap((postId) =>
        listPagedIds(queryClient, postKeys.comments(postId)),
      ),
    removeContent({ queryClient }, id) {
      for (const postId of listOpenedPostIds(queryClient)) {
        removePagedItem(queryClient, postKeys.comments(postId), id);
      }
    },
  },
  story: {
    listIds: (queryClient) => [
      ...listArrayItems<Story>(queryClient, STORY_LISTS_QUERY_KEY).map(({ id }) => id),
      ...listKeyIds(queryClient, STORY_QUERY_KEY),
    ],
    removeContent: ({ queryClient }, id) => removeCachedStory(queryClient, id),
  },
  profile: {
    listIds: (queryClient) => listKeyIds(queryClient, PROFILE_QUERY_KEY),
    removeContent: ({ queryClient }, id) =>
      void queryClient.resetQueries({ queryKey: [...PROFILE_QUERY_KEY, id] }),
  },
  user: {
    listIds: (queryClient) => [
      ...listOpenedPostIds(queryClient).flatMap((postId) =>
        listPagedIds(queryClient, postKeys.likers(postId)),
      ),
      ...listArrayItems<StoryView>(queryClient, STORY_VIEWS_QUERY_KEY).map((view) => view.viewerId),
    ],
    removeContent({ queryClient }, id) {
      for (const postId of listOpenedPostIds(queryClient)) {
        removePagedItem(queryClient, postKeys.likers(postId), id);
      }
      queryClient.setQueriesData<StoryView[]>({ queryKey: STORY_VIEWS_QUERY_KEY }, (views) =>
        views?.filter(({ viewerId }) => viewerId !== id),
      );
    },
  },
};

async function removeUnavailableContent(scope: AccountScope): Promise<void> {
  const cachedItems = (Object.keys(CACHED_CONTENT) as ContentKind[]).flatMap((kind) =>
    [...new Set(CACHED_CONTENT[kind].listIds(scope.queryClient))].map((id) => ({ kind, id })),
  );
  // After a failure, the next connection repeats the check.
  const unavailableItems = await fetchUnavailableContent(scope.http, cachedItems).catch(() => []);
  for (const { kind, id } of unavailableItems) CACHED_CONTENT[kind].removeContent(scope, id);
}

/**
 * Only displayed queries refetch. The others are checked in one request when events may have been
 * missed, and after an event that changes visibility without naming the content.
 */
export function keepCachedContentVisible(scope: AccountScope): void {
  const { realtime, connection, addCleanup } = scope;
  const queue = new TaskQueue();
  const requestCheck = () =>
    void queue.runCoalescedTask('content', 'check', () => removeUnavailableContent(scope));

  addCleanup(subscribeToReconnection(connection, requestCheck));
  addCleanup(realtime.subscribe('friendship:updated', requestCheck));
  addCleanup(realtime.subscribe('user:updated', requestCheck));
}
