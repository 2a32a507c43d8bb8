import { useEffect, useState } from 'react';

import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { fetchFeed } from '@/services/posts';
import { isWaitingForNetwork } from '@/store/connection';
import { postKeys } from '@/store/posts';
import { invalidateStories } from '@/store/stories';

/** Returns the ids of the posts that the server has announced and not deleted. */
function useAnnouncedPostIds() {
  const { realtime } = useAccountScope();
  const [postIds, setPostIds] = useState<string[]>([]);
  useEffect(() => {
    const unsubscribeCallbacks = [
      realtime.subscribe('post:new', ({ id }) => setPostIds((ids) => [...ids, id])),
      realtime.subscribe('post:deleted', ({ id }) =>
        setPostIds((ids) => ids.filter((postId) => postId !== id)),
      ),
    ];
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [realtime]);
  return { postIds, clearPostIds: () => setPostIds([]) };
}

/** `hasNewPosts` covers posts that are not fetched yet, and those fetched while `isScrolled`. */
export function useFeed(isScrolled: boolean) {
  const { http, queryClient } = useAccountScope();
  const posts = usePagedQuery({
    queryKey: postKeys.feed,
    fetchPage: (cursor) => fetchFeed(http, cursor),
  });
  const isOffline = useConnection(isWaitingForNetwork);
  const { postIds, clearPostIds } = useAnnouncedPostIds();
  const newestTime = posts.items[0] ? Date.parse(posts.items[0].createdAt) : 0;
  const [newestSeenTime, setNewestSeenTime] = useState(newestTime);
  if (!isScrolled && newestSeenTime !== newestTime) setNewestSeenTime(newestTime);

  const hasUnfetchedPosts = postIds.some((id) => !posts.items.some((post) => post.id === id));
  return {
    posts,
    hasNewPosts: hasUnfetchedPosts || newestTime > newestSeenTime,
    // Offline, the connection banner already explains the failure.
    hasRefreshFailed:
      posts.loadStatus === 'ready' &&
      posts.loadError !== null &&
      !posts.hasNextPageFailed &&
      !isOffline,
    refreshFeed() {
      clearPostIds();
      posts.refresh();
      void invalidateStories(queryClient);
    },
  };
}
