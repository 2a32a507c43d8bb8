// Who sent a message in a group.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { MIN_TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useMemberRole, useNameContext, useUsers } from '@/hooks/conversation/useMembers';
import { useThemeScheme } from '@/hooks/useTheme';
import type { Message } from '@/services/messages';
import { getSenderNameColor } from '@/utils/colors';
import { getSenderLabel, getUserName } from '@/utils/messageText';

export const SENDER_AVATAR_SIZE = 28;

export function SenderName({ message }: { message: Message }) {
  const { t } = useTranslation();
  const color = getSenderNameColor(message.senderId, useThemeScheme());
  const nameContext = useNameContext(message);
  const role = useMemberRole(message.senderId);

  return (
    <Text variant="footnote" numberOfLines={1} className="px-[9px] pb-0.5 pt-1">
      <Text weight="semibold" style={{ color }}>
        {getSenderLabel(message, nameContext)}
      </Text>
      {role && role !== 'member' && (
        <Text tone="secondary"> {t(`conversation.message.roles.${role}`)}</Text>
      )}
    </Text>
  );
}

interface SenderAvatarProps {
  userId: string;
  /** Used until the members are loaded. Null is an erased user. */
  name: string | null;
}

export function SenderAvatar({ userId, name }: SenderAvatarProps) {
  const { t } = useTranslation();
  const [user] = useUsers([userId]);
  const isDeleted = user?.isDeleted ?? name === null;
  const displayName = user ? getUserName(user) : (name ?? t('common.deletedUser'));

  return (
    <Pressable
      role="button"
      aria-label={displayName}
      accessibilityHint={t('conversation.menu.viewProfile')}
      disabled={isDeleted}
      hitSlop={(MIN_TOUCH_TARGET_SIZE - SENDER_AVATAR_SIZE) / 2}
      onPress={() => router.navigate(`/user/${userId}`)}
      className="active:opacity-60"
    >
      <UserAvatar
        user={{ id: userId, displayName, isDeleted, avatarMediaId: user?.avatarMediaId ?? null }}
        size={SENDER_AVATAR_SIZE}
      />
    </Pressable>
  );
}
