import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useStories } from '@/hooks/stories/useStories';
import { useStoryPlaylist } from '@/hooks/stories/useStoryPlaylist';
import type { Media } from '@/services/media';
import { navigateBack } from '@/utils/navigation';
import type { StoryGroup } from '@/utils/storyGroups';

import { DarkScreen } from './DarkScreen';
import { StoryPlayer } from './StoryPlayer';
import { SwipeDownView } from './SwipeDownView';

function MediaPrefetch({ media }: { media: Media }) {
  const { canPrefetch } = useDataSaving();
  useMediaFile(media, { downloadMode: canPrefetch ? 'auto' : 'manual' });
  return null;
}

function StoryPlaylist({ groups, startStoryId }: { groups: StoryGroup[]; startStoryId: string }) {
  const { story, group, nextStory, showNextStory, showPreviousStory } = useStoryPlaylist(
    groups,
    startStoryId,
  );
  const [isPaused, setIsPaused] = useState(false);
  const shouldClose = useIsFocused() && !story;

  useEffect(() => {
    if (shouldClose) navigateBack();
  }, [shouldClose]);

  if (!story || !group) return null;
  return (
    <SwipeDownView onDismiss={navigateBack}>
      <StoryPlayer
        key={story.id}
        story={story}
        group={group}
        isPaused={isPaused}
        onTogglePause={() => setIsPaused(!isPaused)}
        onPrevious={showPreviousStory}
        onNext={showNextStory}
      />
      {nextStory && <MediaPrefetch media={nextStory.media} />}
    </SwipeDownView>
  );
}

function ClosableState({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="items-end px-1 pt-5">
        <IconButton
          icon="close"
          iconSize={28}
          tone="onMedia"
          accessibilityLabel={t('common.close')}
          onPress={navigateBack}
        />
      </View>
      <View className="flex-1 justify-center">{children}</View>
    </>
  );
}

function StoryViewer() {
  const { t } = useTranslation();
  // With `playlist=friends` playback continues with the next friend.
  const params = useLocalSearchParams<{ userId: string; storyId?: string; playlist?: string }>();
  const hasFriendPlaylist = params.playlist === 'friends';
  const stories = useStories(hasFriendPlaylist ? undefined : params.userId);
  const groups = hasFriendPlaylist ? stories.friendGroups : stories.groups;

  const [startStoryId, setStartStoryId] = useState<string>();
  const group = groups.find(({ author }) => author.id === params.userId);
  const requestedStory = params.storyId
    ? group?.stories.find(({ id }) => id === params.storyId)
    : group?.startStory;
  // A notification can name a story that is newer than the cached list.
  const startStory = requestedStory ?? (stories.isFetching ? undefined : group?.startStory);
  const loadStatus = stories.isFetching ? 'loading' : stories.loadStatus;
  if (startStory && !startStoryId) setStartStoryId(startStory.id);

  if (startStoryId) return <StoryPlaylist groups={groups} startStoryId={startStoryId} />;
  return (
    <ClosableState>
      {loadStatus === 'loading' && <Spinner tone="onMedia" />}
      {loadStatus === 'error' && (
        <LoadErrorState error={stories.loadError} onRetry={stories.reload} />
      )}
      {loadStatus === 'ready' && (
        <EmptyState
          artwork="hourglass"
          title={t('stories.unavailableTitle')}
          message={t('stories.unavailableMessage')}
          action={{ label: t('common.goBack'), variant: 'tinted', onPress: navigateBack }}
        />
      )}
    </ClosableState>
  );
}

export function StoryViewerScreen() {
  return (
    <DarkScreen>
      <StoryViewer />
    </DarkScreen>
  );
}
