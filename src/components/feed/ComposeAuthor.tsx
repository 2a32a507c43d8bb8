import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useAccount } from '@/hooks/useAccount';

export function ComposeAuthor() {
  const { account } = useAccount();

  if (!account) return null;
  return (
    <View className="flex-row items-center gap-2.5">
      <UserAvatar user={account} size={38} />
      <Text variant="subhead" weight="semibold" numberOfLines={1} className="flex-1">
        {account.displayName}
      </Text>
    </View>
  );
}
