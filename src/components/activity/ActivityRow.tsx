import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { NotificationTypeBadge } from '@/components/notifications/NotificationTypeBadge';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useAgeText } from '@/hooks/useAgeText';
import type { Activity } from '@/services/activities';
import { getNotificationRoute } from '@/utils/notificationRoutes';

import { FriendRequestActions } from './FriendRequestActions';

export function ActivityRow({ activity }: { activity: Activity }) {
  const { t } = useTranslation();
  const { userId } = useAccountScope();
  const { type, actor, targetId, text, mediaId, friendshipState } = activity;
  const ageText = useAgeText(activity.createdAt);
  const action = friendshipState === 'accepted' ? 'friendshipAccepted' : type;
  // A thumbnail already identifies a liked post.
  const excerpt = type === 'comment' || (type === 'like' && !mediaId) ? text : null;

  function handlePress() {
    router.navigate(
      type === 'friendRequest'
        ? `/user/${actor.id}`
        : getNotificationRoute({ type, targetId, actorId: actor.id, recipientId: userId }),
    );
  }

  return (
    <View testID="activity">
      <Pressable
        role="button"
        onPress={handlePress}
        className="flex-row items-start gap-3 px-4 py-2.5 active:bg-pressed"
      >
        <View>
          <UserAvatar user={actor} size={48} />
          <NotificationTypeBadge type={type} />
        </View>
        <View className="min-h-12 flex-1 justify-center gap-0.5">
          <Text variant="subhead">
            <Text variant="subhead" weight="semibold">
              {actor.displayName}
            </Text>{' '}
            {t(`notifications.activity.actions.${action}`, { reaction: text ?? '' })}
          </Text>
          {excerpt ? (
            <Text variant="label" weight="regular" tone="secondary" numberOfLines={2}>
              {excerpt}
            </Text>
          ) : null}
          <Text variant="footnote" tone="secondary">
            {ageText}
          </Text>
        </View>
        {mediaId && (
          <View className="size-12 overflow-hidden rounded-lg bg-page">
            <MediaImage media={{ id: mediaId }} resolution="thumbnail" />
          </View>
        )}
      </Pressable>
      {friendshipState === 'pending' && (
        <FriendRequestActions friendshipId={targetId} name={actor.displayName} />
      )}
    </View>
  );
}
