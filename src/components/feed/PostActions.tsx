import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import type { useLike } from '@/hooks/feed/useLike';
import type { Post } from '@/services/posts';

import { LikersSheet } from './LikersSheet';

interface CountButtonProps {
  icon: IconName;
  tone?: ColorName;
  count: number;
  accessibilityLabel: string;
  onPress: () => void;
}

function CountButton({ icon, tone, count, accessibilityLabel, onPress }: CountButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-[46px] min-w-[68px] flex-row items-center gap-1.5 px-2 active:opacity-60"
    >
      <Icon name={icon} size={24} tone={tone} />
      {count > 0 && (
        <Text variant="label" weight="semibold">
          {count}
        </Text>
      )}
    </Pressable>
  );
}

interface PostActionsProps {
  post: Post;
  like: ReturnType<typeof useLike>;
  hasLikersButton: boolean;
  onOpenComments: () => void;
}

export function PostActions({ post, like, hasLikersButton, onOpenComments }: PostActionsProps) {
  const { t } = useTranslation();
  const [isLikersOpen, setIsLikersOpen] = useState(false);
  const { isLiked, likeCount, setIsLiked } = like;

  return (
    <View className="flex-row flex-wrap items-center px-2">
      <CountButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'like' : 'primary'}
        count={likeCount}
        accessibilityLabel={t('common.labelWithValue', {
          label: t(isLiked ? 'feed.unlike' : 'feed.like'),
          value: t('feed.likeCount', { count: likeCount }),
        })}
        onPress={() => setIsLiked(!isLiked)}
      />
      <CountButton
        icon="chatbubble-outline"
        count={post.commentCount}
        accessibilityLabel={t('feed.commentCount', { count: post.commentCount })}
        onPress={onOpenComments}
      />
      {hasLikersButton && likeCount > 0 && (
        <Button
          label={t('feed.showLikers')}
          variant="text"
          size="pill"
          onPress={() => setIsLikersOpen(true)}
          className="-me-2 ms-auto"
        />
      )}
      <LikersSheet postId={post.id} isOpen={isLikersOpen} onClose={() => setIsLikersOpen(false)} />
    </View>
  );
}
