import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationAvatar } from '@/components/chats/ConversationAvatar';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useForwardMessage } from '@/hooks/conversation/useForwardMessage';
import type { Conversation } from '@/services/conversations';
import { getConversationTitle } from '@/utils/messageText';
import { matchesQuery } from '@/utils/search';

import type { MessageSheetProps } from './types';

export function ForwardSheet({ message, isOpen, onClose }: MessageSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet variant="tall" isOpen={isOpen} onClose={onClose} title={t('conversation.forward.title')}>
      <ForwardForm message={message} onClose={onClose} />
    </Sheet>
  );
}

function ForwardForm({ message, onClose }: Omit<MessageSheetProps, 'isOpen'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { conversations, selectedIds, isPending, toggleConversation, forwardMessage } =
    useForwardMessage(message, onClose);
  const matches = conversations.filter((conversation) =>
    matchesQuery(getConversationTitle(conversation), searchText),
  );

  return (
    <>
      <SearchField
        placeholder={t('conversation.forward.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-1"
      />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={({ id }: Conversation) => id}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item }: { item: Conversation }) => (
          <ListRow
            title={getConversationTitle(item)}
            accessibilityLabel={getConversationTitle(item)}
            avatar={<ConversationAvatar conversation={item} size={40} />}
            isChecked={selectedIds.includes(item.id)}
            onPress={() => toggleConversation(item.id)}
          />
        )}
        ListEmptyComponent={
          <Text variant="subhead" tone="secondary" className="p-8 text-center">
            {t('conversation.forward.noMatch')}
          </Text>
        }
      />
      <Divider />
      <Button
        label={t('conversation.forward.send', { count: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        isLoading={isPending}
        onPress={forwardMessage}
        className="mx-4 mt-3"
      />
    </>
  );
}
