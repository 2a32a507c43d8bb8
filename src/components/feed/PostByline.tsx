import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { VISIBILITY_ICONS } from '@/components/ui/visibilityIcons';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useAgeText } from '@/hooks/useAgeText';
import type { Post } from '@/services/posts';

export function PostByline({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { author, visibility } = post;
  const age = useAgeText(post.createdAt);
  return (
    <Pressable
      role="link"
      aria-label={t('feed.byline', {
        name: author.displayName,
        age,
        visibility: t(`feed.visibility.${visibility}`),
      })}
      onPress={() => router.navigate(`/user/${author.id}`)}
      className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-60"
    >
      <UserAvatar user={author} size={38} />
      <View className="flex-1">
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {author.displayName}
        </Text>
        <View className="flex-row items-center gap-1">
          <Text variant="caption" tone="secondary">{`${age} ·`}</Text>
          <Icon name={VISIBILITY_ICONS[visibility]} size={13} tone="secondary" />
        </View>
      </View>
    </Pressable>
  );
}
