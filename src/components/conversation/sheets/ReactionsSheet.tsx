import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { UserAvatar } from '@/components/user/UserAvatar';
import { useUsers } from '@/hooks/conversation/useMembers';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { ConversationProfile } from '@/services/conversations';
import { countReactions } from '@/utils/messageLayout';
import { canReactIn } from '@/utils/messagePermissions';
import { getUserName } from '@/utils/messageText';

import type { MessageSheetProps } from './types';

interface ReactionsSheetProps extends MessageSheetProps {
  conversation: ConversationProfile;
}

export function ReactionsSheet(props: ReactionsSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={t('conversation.reactions.title')}>
      <ReactionList {...props} />
    </Sheet>
  );
}

function ReactionList({ message, conversation, onClose }: ReactionsSheetProps) {
  const { t } = useTranslation();
  const { userId: ownUserId } = useAccountScope();
  const { toggleReaction } = useMessageActions(message);
  const [emojiFilter, setEmojiFilter] = useState<string | null>(null);
  const { reactions } = message;
  const users = useUsers(reactions.map(({ userId }) => userId));
  const counts = countReactions(reactions);

  function removeReaction(emoji: string) {
    toggleReaction(emoji);
    onClose();
  }

  return (
    <>
      {counts.length > 1 && (
        <View className="flex-row flex-wrap gap-x-2 px-4">
          <Chip
            label={t('conversation.reactions.all', { count: reactions.length })}
            variant={emojiFilter === null ? 'selected' : 'unselected'}
            onPress={() => setEmojiFilter(null)}
          />
          {counts.map(({ emoji, count }) => (
            <Chip
              key={emoji}
              label={`${emoji} ${count}`}
              variant={emojiFilter === emoji ? 'selected' : 'unselected'}
              onPress={() => setEmojiFilter(emoji)}
            />
          ))}
        </View>
      )}
      {reactions
        .filter(({ emoji }) => emojiFilter === null || emoji === emojiFilter)
        .map(({ userId, emoji }) => {
          const user = users.find(({ id }) => id === userId);
          const name = user ? getUserName(user) : t('conversation.reactions.unknownUser');
          const isOwn = userId === ownUserId;
          const canRemove = isOwn && canReactIn(conversation);
          return (
            <ListRow
              key={userId}
              title={isOwn ? t('common.you') : name}
              subtitle={canRemove ? t('conversation.reactions.tapToRemove') : undefined}
              avatar={
                <UserAvatar
                  user={user ?? { id: userId, displayName: name, avatarMediaId: null }}
                  size={40}
                />
              }
              trailing={<Text variant="heading">{emoji}</Text>}
              onPress={canRemove ? () => removeReaction(emoji) : undefined}
            />
          );
        })}
    </>
  );
}
