import { router } from 'expo-router';
import { Pressable, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { MediaShade } from '@/components/media/MediaShade';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useAgeText } from '@/hooks/useAgeText';
import { describeStoryGroup, getStoryRing, type StoryGroup } from '@/utils/storyGroups';

export function StoryCard({ group }: { group: StoryGroup }) {
  const ageText = useAgeText(group.latestStory.createdAt);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  return (
    <Pressable
      role="button"
      aria-label={describeStoryGroup(group)}
      onPress={() => router.navigate(`/story/${group.author.id}?playlist=friends`)}
      className="aspect-[9/16] overflow-hidden rounded-2xl bg-muted-fill active:opacity-80"
    >
      <MediaImage media={group.startStory.media} resolution="thumbnail" />
      <MediaShade edge="bottom" height={110} />
      <View className="flex-1 justify-between p-3">
        <UserAvatar user={group.author} size={44} storyRing={getStoryRing(group)} />
        <View>
          <Text variant="subhead" weight="semibold" tone="onMedia" {...textProps}>
            {group.author.displayName}
          </Text>
          <Text variant="caption" tone="onMedia" {...textProps}>
            {ageText}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
