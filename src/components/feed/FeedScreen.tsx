import type { LegendListRef } from '@legendapp/list/react-native';
import { router, useScrollToTop } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActivityButton } from '@/components/activity/ActivityButton';
import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { StoriesBar } from '@/components/story/StoriesBar';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';
import { useFeed } from '@/hooks/feed/useFeed';

import { FeedEndLine } from './FeedEndLine';
import { NewPostsPill } from './NewPostsPill';
import { PostList } from './PostList';

const SCROLLED_OFFSET = 200;

export function FeedScreen() {
  const { t } = useTranslation();
  const listRef = useRef<LegendListRef>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const { posts, hasNewPosts, hasRefreshFailed, refreshFeed } = useFeed(isScrolled);
  useScrollToTop(listRef);

  const handleCompose = () => router.navigate('/post/new');

  function handleShowNewPosts() {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    refreshFeed();
  }

  return (
    <Screen edges={['top']}>
      <LargeHeader
        title={t('common.feed')}
        right={
          <>
            <ActivityButton />
            <IconButton
              icon="create-outline"
              variant="filled"
              accessibilityLabel={t('feed.newPost')}
              onPress={handleCompose}
            />
          </>
        }
      />
      <ConnectionBanner />
      {hasRefreshFailed && (
        <Banner
          text={t('feed.refreshFailed')}
          action={{ label: t('common.retry'), onPress: refreshFeed }}
        />
      )}
      <View className="flex-1">
        <PostList
          ref={listRef}
          posts={posts}
          header={<StoriesBar />}
          onRefresh={refreshFeed}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
          maintainVisibleContentPosition={{ data: isScrolled, size: true }}
          emptyState={
            <EmptyState
              artwork="feed"
              title={t('feed.emptyTitle')}
              message={t('feed.emptyMessage')}
              action={{ label: t('feed.writePost'), variant: 'tinted', onPress: handleCompose }}
            />
          }
          endLine={hasRefreshFailed ? undefined : <FeedEndLine />}
        />
        {hasNewPosts && <NewPostsPill onPress={handleShowNewPosts} />}
      </View>
    </Screen>
  );
}
