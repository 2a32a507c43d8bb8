import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { StoryGroup } from '@/utils/storyGroups';

export function OwnStoryCard({ group }: { group?: StoryGroup }) {
  const { t } = useTranslation();
  const subtitle = group
    ? t('stories.viewCount', { count: group.latestStory.viewCount ?? 0 })
    : t('stories.addStoryMessage');

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(group ? `/story/${group.author.id}` : '/story/new')}
      className="flex-row items-center gap-3 rounded-2xl bg-input p-3 active:opacity-70"
    >
      <View className="h-16 w-12 items-center justify-center overflow-hidden rounded-xl bg-accent-fill">
        {group ? (
          <MediaImage media={group.latestStory.media} resolution="thumbnail" />
        ) : (
          <Icon name="add" size={26} tone="onFill" />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <Text weight="semibold">{t('stories.yourStory')}</Text>
        <Text variant="label" weight="regular" tone="secondary">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Pressable>
  );
}
