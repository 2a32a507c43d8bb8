import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { useCollapsedState } from '@/hooks/conversation/useCollapsedState';
import { useConversationField } from '@/hooks/conversation/useConversationView';
import { useMessageActions } from '@/hooks/conversation/useMessageActions';
import type { MessageRowData } from '@/utils/conversationRows';
import { triggerHaptic } from '@/utils/haptics';

import { CollapsedMessage } from './CollapsedMessage';
import { MessageBubble } from './MessageBubble';
import { MessageContent } from './MessageContent';
import { MessageHighlight } from './MessageHighlight';
import { MessageReactions } from './MessageReactions';
import { SeenLabel } from './SeenLabel';
import { SENDER_AVATAR_SIZE, SenderAvatar } from './Sender';
import { SendFailure } from './SendFailure';
import { SwipeToReply } from './SwipeToReply';

/** One message with everything around its bubble. It re-renders only when its own data changes. */
export const MessageRow = memo(function MessageRow(row: MessageRowData) {
  const { message, entry, isOwn, isFirstInGroup, isLastInGroup, hasSeenLabel } = row;
  const isGroup = useConversationField(({ type }) => type === 'group');
  const canSend = useConversationField(({ sendRestriction }) => sendRestriction === null);
  const { isCollapsed, revealMessage } = useCollapsedState(message);
  const { openSheet, startReply } = useMessageActions(message);
  const hasSender = Boolean(isGroup) && !isOwn;

  function openMenu() {
    triggerHaptic('medium');
    openSheet(entry ? 'unsentMenu' : 'menu');
  }

  if (isCollapsed) return <CollapsedMessage onShow={revealMessage} />;
  return (
    <View testID="message" className={isLastInGroup ? 'pb-2.5' : 'pb-[3px]'}>
      <View>
        <MessageHighlight messageId={message.id} />
        <SwipeToReply
          isEnabled={Boolean(canSend) && !entry && !message.deletedForAll}
          onReply={startReply}
        >
          <View className={clsx('flex-row items-end gap-2 px-3', isOwn && 'justify-end')}>
            {hasSender && (
              <View style={{ width: SENDER_AVATAR_SIZE }}>
                {isLastInGroup && (
                  <SenderAvatar userId={message.senderId} name={message.senderName} />
                )}
              </View>
            )}
            <View className={clsx('max-w-[82%] shrink', isOwn ? 'items-end' : 'items-start')}>
              <MessageBubble
                {...row}
                hasSenderName={hasSender && isFirstInGroup}
                onLongPress={openMenu}
              >
                <MessageContent
                  message={message}
                  entry={entry}
                  isOwn={isOwn}
                  onLongPress={openMenu}
                />
              </MessageBubble>
              {message.reactions.length > 0 && (
                <MessageReactions message={message} onPress={() => openSheet('reactions')} />
              )}
            </View>
          </View>
        </SwipeToReply>
      </View>
      {entry?.errorCode && <SendFailure message={message} errorCode={entry.errorCode} />}
      {hasSeenLabel && <SeenLabel message={message} />}
    </View>
  );
});
