import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { ConnectionBanner } from '@/components/app/ConnectionBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useStories } from '@/hooks/stories/useStories';

import { OwnStoryCard } from './OwnStoryCard';
import { StoryCard } from './StoryCard';

function StoryGridSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-1">
      <Skeleton height={88} radius={16} />
      <View className="flex-row justify-between">
        <Skeleton width="48%" height={300} radius={16} />
        <Skeleton width="48%" height={300} radius={16} />
      </View>
    </SkeletonGroup>
  );
}

function StoryGrid() {
  const { t } = useTranslation();
  const { loadStatus, loadError, reload, ownGroup, friendGroups } = useStories();

  if (loadStatus === 'loading') return <StoryGridSkeleton />;
  if (loadStatus === 'error') return <LoadErrorState error={loadError} onRetry={reload} />;
  return (
    <FlatList
      data={friendGroups}
      numColumns={2}
      keyExtractor={(group) => group.author.id}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: 10, paddingBottom: 10 }}
      ListHeaderComponent={
        <View className="p-1.5">
          <OwnStoryCard group={ownGroup} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          artwork="stories"
          title={t('stories.emptyTitle')}
          message={t('stories.emptyMessage')}
          action={{
            label: t('friends.findFriends'),
            variant: 'tinted',
            onPress: () => router.navigate('/friends?tab=find'),
          }}
        />
      }
      renderItem={({ item }) => (
        <View className="w-1/2 p-1.5">
          <StoryCard group={item} />
        </View>
      )}
    />
  );
}

export function StoriesScreen() {
  const { t } = useTranslation();
  return (
    <Screen edges={['top']}>
      <LargeHeader
        title={t('common.stories')}
        right={
          <IconButton
            icon="camera-outline"
            variant="filled"
            accessibilityLabel={t('stories.addStory')}
            onPress={() => router.navigate('/story/new')}
          />
        }
      />
      <ConnectionBanner />
      <StoryGrid />
    </Screen>
  );
}
