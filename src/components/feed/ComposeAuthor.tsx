import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { VISIBILITY_ICONS } from '@/components/ui/visibilityIcons';
import { UserAvatar } from '@/components/user/UserAvatar';
import { usePrivacy } from '@/hooks/profile/usePrivacy';
import { useAccount } from '@/hooks/useAccount';

/** Who posts, and who will see the post. */
export function ComposeAuthor() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const visibility = usePrivacy().privacy?.timelineVis;

  if (!account) return null;
  return (
    <View className="flex-row items-center gap-2.5">
      <UserAvatar user={account} size={38} />
      <View className="flex-1">
        <Text variant="subhead" weight="semibold" numberOfLines={1}>
          {account.displayName}
        </Text>
        {visibility && (
          <View className="flex-row items-center gap-1">
            <Icon name={VISIBILITY_ICONS[visibility]} size={13} tone="secondary" />
            <Text variant="caption" tone="secondary">
              {t(`feed.visibility.${visibility}`)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
