import { clsx } from 'clsx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useStory } from '@/hooks/stories/useStories';
import { hasErrorCode } from '@/services/http';

/** The story that a message replies to. It shows the picture only while the story lasts. */
export function StoryQuote({ storyId, isOutgoing }: { storyId: string; isOutgoing: boolean }) {
  const { t } = useTranslation();
  const { story, loadStatus, loadError } = useStory(storyId);
  const isGone = !story && (loadStatus === 'ready' || hasErrorCode(loadError, 'not_found'));
  const tone = isOutgoing ? 'onFill' : 'secondary';

  return (
    <Pressable
      role="button"
      disabled={!story}
      onPress={() => story && router.navigate(`/story/${story.authorId}?storyId=${story.id}`)}
      className={clsx(
        'flex-row items-center gap-2.5 overflow-hidden rounded-xl pe-3 active:opacity-70',
        isOutgoing ? 'bg-accent-fill-deep' : 'bg-accent-tint',
      )}
    >
      <View className="h-14 w-10 items-center justify-center">
        {story ? (
          <MediaImage media={story.media} resolution="thumbnail" />
        ) : (
          <Icon name="aperture-outline" size={20} tone={tone} />
        )}
      </View>
      <Text variant="footnote" weight="medium" tone={tone} className="shrink">
        {t(isGone ? 'stories.quoteUnavailable' : 'stories.quote')}
      </Text>
    </Pressable>
  );
}
