import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useConversationField } from '@/hooks/conversation/useConversationView';
import { useReaders } from '@/hooks/conversation/useMembers';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Message } from '@/services/messages';
import { formatDayAndTime } from '@/utils/messageTime';

/** "Seen 9:39" in a direct chat and "Seen by 3" in a group, once someone has seen `message`. */
export function SeenLabel({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { getServerTime } = useAccountScope().chats;
  const readerCount = useReaders(message).length;
  const label = useConversationField(({ type, othersReadSequence, othersReadAt }) => {
    if (type === 'group') {
      return readerCount > 0 ? t('conversation.message.seenBy', { count: readerCount }) : null;
    }
    if (message.sequenceNumber > othersReadSequence || !othersReadAt) return null;
    const time = formatDayAndTime(othersReadAt, getServerTime());
    return t('conversation.message.seenAt', { time });
  });

  if (!label) return null;
  return (
    <Text variant="micro" tone="secondary" className="px-3.5 pt-1 text-right">
      {label}
    </Text>
  );
}
