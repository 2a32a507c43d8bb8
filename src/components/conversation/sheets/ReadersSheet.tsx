import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useReaders } from '@/hooks/conversation/useMembers';
import { getUserName } from '@/utils/messageText';

import type { MessageSheetProps } from './types';

export function ReadersSheet({ message, ...sheetProps }: MessageSheetProps) {
  const { t } = useTranslation();
  const readers = useReaders(message);
  return (
    <Sheet {...sheetProps} title={t('conversation.message.seenBy', { count: readers.length })}>
      {readers.map((user) => (
        <ListRow
          key={user.id}
          title={getUserName(user)}
          avatar={<UserAvatar user={user} size={40} />}
        />
      ))}
    </Sheet>
  );
}
