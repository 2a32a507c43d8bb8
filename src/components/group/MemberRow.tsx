import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useIsOnline } from '@/hooks/chats/usePresence';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Participant } from '@/services/conversations';

const AVATAR_SIZE = 40;

interface MemberRowProps {
  member: Participant;
  onSelect: (userId: string) => void;
}

export function MemberRow({ member: { user, role }, onSelect }: MemberRowProps) {
  const { t } = useTranslation();
  const isSelf = useAccountScope().userId === user.id;
  const isOnline = useIsOnline(user.id);

  return (
    <ListRow
      testID={`member-${user.id}`}
      title={isSelf ? t('common.you') : user.displayName}
      subtitle={user.handle && `@${user.handle}`}
      avatar={<UserAvatar user={user} size={AVATAR_SIZE} isOnline={isOnline} />}
      trailing={
        role !== 'member' && (
          <Tag
            label={t(`groups.roles.${role}`)}
            variant={role === 'owner' ? 'accent' : 'neutral'}
          />
        )
      }
      onPress={isSelf ? undefined : () => onSelect(user.id)}
    />
  );
}
