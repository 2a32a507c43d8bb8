import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useStories } from '@/hooks/stories/useStories';
import { useAccount } from '@/hooks/useAccount';
import { describeStoryGroup, getStoryRing, type StoryGroup } from '@/utils/storyGroups';
import { getFirstName } from '@/utils/messageText';

const AVATAR_SIZE = 66;

interface BarItemProps {
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

function BarItem({ label, accessibilityLabel, onPress, children }: BarItemProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="w-[79px] items-center gap-1 active:opacity-60"
    >
      {children}
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

function OwnItem({ group }: { group?: StoryGroup }) {
  const { t } = useTranslation();
  const { account } = useAccount();

  if (!account) return null;
  return (
    <BarItem
      label={t('stories.yourStory')}
      accessibilityLabel={t(group ? 'stories.yourStory' : 'stories.addStory')}
      onPress={() => router.navigate(group ? `/story/${account.id}` : '/story/new')}
    >
      <View className="size-[66px] items-center justify-center">
        <UserAvatar
          user={account}
          size={group ? AVATAR_SIZE : 58}
          storyRing={getStoryRing(group)}
        />
        {!group && (
          <View className="absolute -right-0.5 bottom-0 size-6 items-center justify-center rounded-full border-2 border-surface bg-accent-fill">
            <Icon name="add" size={16} tone="onFill" />
          </View>
        )}
      </View>
    </BarItem>
  );
}

export function StoriesBar() {
  const { ownGroup, friendGroups } = useStories();
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: 10, paddingTop: 4, paddingBottom: 12 }}
      data={friendGroups}
      keyExtractor={(group) => group.author.id}
      ListHeaderComponent={<OwnItem group={ownGroup} />}
      renderItem={({ item: group }) => (
        <BarItem
          label={getFirstName(group.author.displayName)}
          accessibilityLabel={describeStoryGroup(group)}
          onPress={() => router.navigate(`/story/${group.author.id}?playlist=friends`)}
        >
          <UserAvatar user={group.author} size={AVATAR_SIZE} storyRing={getStoryRing(group)} />
        </BarItem>
      )}
    />
  );
}
