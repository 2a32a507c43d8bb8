import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useConversationField } from '@/hooks/conversation/useConversationView';
import { getFirstName } from '@/utils/messageText';

export function EmptyConversation() {
  const { t } = useTranslation();
  const peerName = useConversationField(({ peer }) => peer?.displayName);
  const canSend = useConversationField(({ sendRestriction }) => sendRestriction === null);
  const message = peerName
    ? t('conversation.emptyMessage', { name: getFirstName(peerName) })
    : t('conversation.emptyGroupMessage');

  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        artwork="wave"
        title={t('conversation.emptyTitle')}
        message={canSend ? message : undefined}
      />
    </ScrollView>
  );
}
