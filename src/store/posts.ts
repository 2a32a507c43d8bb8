import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/services/http';
import { fetchComments, fetchPost, type Post } from '@/services/posts';
import type { MediaCache } from '@/sync/mediaCache';

import type { AccountCore } from './accountCore';
import {
  findPagedItem,
  prependPagedItem,
  refetchPages,
  removePagedItem,
  replacePagedItem,
} from './pagedCache';

type PostScope = Pick<AccountCore, 'http' | 'queryClient'> & { mediaCache: MediaCache };

export const postKeys = {
  lists: ['postLists'],
  feed: ['postLists', 'feed'],
  timeline: (userId: string) => ['postLists', 'timeline', userId],
  details: ['post'],
  post: (postId: string) => ['post', postId],
  comments: (postId: string) => ['post', postId, 'comments'],
  likers: (postId: string) => ['post', postId, 'likers'],
};

export function findListedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return findPagedItem<Post>(queryClient, postKeys.lists, postId);
}

/** The query of one post. Its result also updates the post's copies in the feed and timelines. */
export function getPostQueryOptions(scope: PostScope, postId: string) {
  return queryOptions({
    queryKey: postKeys.post(postId),
    async queryFn({ signal }) {
      try {
        const post = await fetchPost(scope.http, postId, signal);
        replacePagedItem(scope.queryClient, postKeys.lists, post);
        return post;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) removeCachedPost(scope, postId);
        throw error;
      }
    },
  });
}

export function addCachedPost(queryClient: QueryClient, post: Post): void {
  prependPagedItem(queryClient, postKeys.feed, post);
  prependPagedItem(queryClient, postKeys.timeline(post.authorId), post);
}

export function replaceCachedPost(queryClient: QueryClient, post: Post): void {
  replacePagedItem(queryClient, postKeys.lists, post);
  queryClient.setQueryData<Post>(postKeys.post(post.id), (cachedPost) => cachedPost && post);
}

function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient.getQueryData(postKeys.post(postId)) ?? findListedPost(queryClient, postId);
}

function removeCachedPost({ queryClient, mediaCache }: PostScope, postId: string): void {
  const post = findCachedPost(queryClient, postId);
  const linkImage = post?.linkPreview?.image;
  if (post) void mediaCache.removeMedia([...post.mediaIds, ...(linkImage ? [linkImage.id] : [])]);
  removePagedItem(queryClient, postKeys.lists, postId);
  queryClient.removeQueries({ queryKey: postKeys.comments(postId) });
  queryClient.removeQueries({ queryKey: postKeys.likers(postId) });
}

/** Drops every copy of a deleted post. An open detail screen refetches and shows it as gone. */
export function discardPost(scope: PostScope, postId: string): void {
  const { queryClient } = scope;
  removeCachedPost(scope, postId);
  queryClient.removeQueries({ queryKey: postKeys.post(postId), type: 'inactive' });
  void queryClient.invalidateQueries({ queryKey: postKeys.post(postId) });
}

/** Refetches what is cached of a post. Stored comments count too, so no deleted one remains. */
export async function refreshPost(scope: PostScope, postId: string): Promise<void> {
  const { http, queryClient } = scope;
  if (!findCachedPost(queryClient, postId)) return;
  await queryClient.cancelQueries({ queryKey: postKeys.post(postId) });
  await Promise.all([
    queryClient.prefetchQuery(getPostQueryOptions(scope, postId)),
    queryClient.invalidateQueries({ queryKey: postKeys.likers(postId) }),
    refetchPages(queryClient, postKeys.comments(postId), (cursor) =>
      fetchComments(http, postId, cursor),
    ),
  ]);
}

export function keepPostsCurrent(scope: AccountCore & PostScope): void {
  const { realtime, queryClient, addCleanup } = scope;
  addCleanup(realtime.subscribe('post:updated', ({ id }) => void refreshPost(scope, id)));
  addCleanup(realtime.subscribe('post:deleted', ({ id }) => discardPost(scope, id)));
  addCleanup(
    realtime.subscribe('post:new', ({ authorId }) => {
      void queryClient.invalidateQueries({ queryKey: postKeys.timeline(authorId) });
    }),
  );
}
