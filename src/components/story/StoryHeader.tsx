import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useAgeText } from '@/hooks/useAgeText';
import type { Story } from '@/services/stories';
import { navigateBack } from '@/utils/navigation';

interface StoryHeaderProps {
  story: Story;
  isOwn: boolean;
  isPaused: boolean;
  onTogglePause: () => void;
  onOpenMenu: () => void;
}

export function StoryHeader({
  story,
  isOwn,
  isPaused,
  onTogglePause,
  onOpenMenu,
}: StoryHeaderProps) {
  const { t } = useTranslation();
  const ageText = useAgeText(story.createdAt);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE };

  return (
    <View className="flex-row items-center pe-1 ps-3 pt-1.5">
      <Pressable
        role="button"
        onPress={() => router.navigate(`/user/${story.authorId}`)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70"
      >
        <UserAvatar user={story.author} size={36} />
        <Text variant="subhead" weight="semibold" tone="onMedia" className="shrink" {...textProps}>
          {isOwn ? t('stories.yourStory') : story.author.displayName}
        </Text>
        <Text
          variant="label"
          weight="regular"
          tone="onMediaMuted"
          className="shrink-0"
          {...textProps}
        >
          {ageText}
        </Text>
      </Pressable>
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        iconSize={20}
        tone="onMedia"
        accessibilityLabel={t(isPaused ? 'stories.resume' : 'stories.pause')}
        onPress={onTogglePause}
      />
      <IconButton
        icon="ellipsis-horizontal"
        tone="onMedia"
        accessibilityLabel={t('common.more')}
        onPress={onOpenMenu}
      />
      <IconButton
        icon="close"
        iconSize={28}
        tone="onMedia"
        accessibilityLabel={t('common.close')}
        onPress={navigateBack}
      />
    </View>
  );
}
