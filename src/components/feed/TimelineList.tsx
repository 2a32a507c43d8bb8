import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useTimeline } from '@/hooks/feed/useTimeline';

import { PostList, type PostListProps } from './PostList';

interface TimelineListProps extends Pick<
  PostListProps,
  'ref' | 'header' | 'bottomInset' | 'onScroll'
> {
  userId: string;
  /** Called on pull to refresh, so the header can refetch too. */
  onRefresh?: () => void;
}

/** A user's posts under `header`, with the loading, empty, private and error states. */
export function TimelineList({ userId, onRefresh, ...listProps }: TimelineListProps) {
  const { t } = useTranslation();
  const { posts, isOwn, isHidden } = useTimeline(userId);
  const composeAction = {
    label: t('feed.writePost'),
    variant: 'tinted',
    onPress: () => router.navigate('/post/new'),
  } as const;

  return (
    <PostList
      posts={posts}
      onRefresh={() => {
        posts.refresh();
        onRefresh?.();
      }}
      emptyState={
        <EmptyState
          artwork="feed"
          title={t('feed.timelineEmptyTitle')}
          message={t(isOwn ? 'feed.ownTimelineEmptyMessage' : 'feed.timelineEmptyMessage')}
          action={isOwn ? composeAction : undefined}
        />
      }
      errorState={
        isHidden ? (
          <EmptyState
            artwork="lock"
            title={t('feed.timelineHiddenTitle')}
            message={t('feed.timelineHiddenMessage')}
          />
        ) : undefined
      }
      {...listProps}
    />
  );
}
