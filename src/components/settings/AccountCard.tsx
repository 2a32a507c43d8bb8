import { router } from 'expo-router';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SettingsSection } from '@/components/ui/SettingsSection';
import { UserAvatar } from '@/components/user/UserAvatar';
import type { Account } from '@/services/account';

export function AccountCard({ account }: { account: Account }) {
  return (
    <SettingsSection>
      <ListRow
        title={account.displayName}
        subtitle={account.email}
        avatar={<UserAvatar user={account} size={56} />}
        trailing={<Icon name="chevron-forward" size={18} tone="secondary" />}
        onPress={() => router.navigate('/edit-profile')}
      />
    </SettingsSection>
  );
}
