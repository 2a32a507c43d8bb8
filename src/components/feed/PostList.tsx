import type { ReactElement } from 'react';

import { List, type ListProps } from '@/components/ui/List';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { NextPageFooter } from '@/components/ui/NextPageFooter';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import type { Post } from '@/services/posts';

import { PostCard } from './PostCard';
import { PostListSkeleton } from './PostListSkeleton';

const ESTIMATED_POST_HEIGHT = 400;

export interface PostListProps extends Pick<
  ListProps<Post>,
  'ref' | 'onScroll' | 'maintainVisibleContentPosition'
> {
  posts: PagedQuery<Post>;
  onRefresh: () => void;
  /** Scrolls with the posts, and is shown in every state. */
  header?: ReactElement;
  emptyState: ReactElement;
  /** Follows the last post. */
  endLine?: ReactElement;
  /** Replaces the default state of a failed first load. */
  errorState?: ReactElement;
  /** Space after the content, for a list that scrolls under the home indicator. */
  bottomInset?: number;
}

export function PostList({
  posts,
  header,
  emptyState,
  endLine,
  errorState = <LoadErrorState error={posts.loadError} onRetry={posts.reload} />,
  bottomInset = 0,
  ...listProps
}: PostListProps) {
  const placeholders = { loading: <PostListSkeleton />, error: errorState, ready: emptyState };
  const isAtEnd = posts.items.length > 0 && !posts.hasNextPage;
  return (
    <List
      data={posts.items}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} />}
      estimatedItemSize={ESTIMATED_POST_HEIGHT}
      refreshing={posts.isRefreshing}
      onEndReached={posts.loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomInset }}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholders[posts.loadStatus]}
      ListFooterComponent={isAtEnd ? endLine : <NextPageFooter query={posts} />}
      {...listProps}
    />
  );
}
