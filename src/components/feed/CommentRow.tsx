import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useDeleteComment } from '@/hooks/feed/useComments';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useAgeText } from '@/hooks/useAgeText';
import type { Comment } from '@/services/posts';

import { ContentMenu } from './ContentMenu';

export function CommentRow({ comment, postAuthorId }: { comment: Comment; postAuthorId: string }) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const deleteComment = useDeleteComment(comment);
  const age = useAgeText(comment.createdAt);
  const { author } = comment;

  return (
    <View className="flex-row items-start py-1 pe-1 ps-2.5">
      <Pressable
        role="link"
        aria-label={author.displayName}
        onPress={() => router.navigate(`/user/${author.id}`)}
        className="size-11 items-center justify-center active:opacity-60"
      >
        <UserAvatar user={author} size={32} />
      </Pressable>
      <View className="flex-1 py-1 ps-1">
        <View className="flex-row items-baseline gap-1.5">
          <Text variant="label" weight="semibold" numberOfLines={1} className="shrink">
            {author.displayName}
          </Text>
          <Text variant="caption" tone="secondary">
            {age}
          </Text>
        </View>
        <LinkedText text={comment.text} variant="subhead" />
      </View>
      <ContentMenu
        type="comment"
        content={comment}
        accessibilityLabel={t('feed.commentOptions', { name: author.displayName })}
        canDelete={userId === author.id || userId === postAuthorId}
        onDelete={deleteComment}
      />
    </View>
  );
}
