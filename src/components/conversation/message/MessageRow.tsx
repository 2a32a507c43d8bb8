import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCollapsedState } from '@/hooks/conversation/useCollapsedState';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';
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
import { SwipeableMessage } from './SwipeToReply';

/**
 * One message with everything around its bubble. It re-renders only when its own data changes.
 * The views that every message has set `cssInterop={false}`, which halves their cost on a phone.
 */
export const MessageRow = memo(function MessageRow(row: MessageRowData) {
  const { message, entry, isOwn, isFirstInGroup, isLastInGroup, hasSeenLabel } = row;
  const { isGroup, viewStore } = useConversationView();
  const isHighlighted = useViewState(({ highlight }) => highlight?.messageId === message.id);
  const { isCollapsed, revealMessage } = useCollapsedState(message);
  const { openSheet, startReply } = useMessageActions(message);
  const hasSender = isGroup && !isOwn;

  // Its identity is stable, so that a change of the row's group leaves the content as it is.
  const openMenu = useCallback(() => {
    triggerHaptic('medium');
    viewStore.setState({ sheet: { type: entry ? 'unsentMenu' : 'menu', messageId: message.id } });
  }, [viewStore, entry, message.id]);

  if (isCollapsed) return <CollapsedMessage onShow={revealMessage} />;
  return (
    <View
      testID="message"
      cssInterop={false}
      style={isLastInGroup ? styles.lastInGroup : styles.inGroup}
    >
      <SwipeableMessage
        messageId={message.id}
        isEnabled={!entry && !message.deletedForAll}
        onReply={startReply}
        background={isHighlighted && <MessageHighlight />}
        style={isOwn ? styles.outgoingRow : styles.incomingRow}
      >
        {hasSender && (
          <View style={{ width: SENDER_AVATAR_SIZE }}>
            {isLastInGroup && <SenderAvatar userId={message.senderId} name={message.senderName} />}
          </View>
        )}
        <View cssInterop={false} style={isOwn ? styles.outgoingColumn : styles.incomingColumn}>
          <MessageBubble
            {...row}
            hasSenderName={hasSender && isFirstInGroup}
            onLongPress={openMenu}
          >
            <MessageContent message={message} entry={entry} isOwn={isOwn} onLongPress={openMenu} />
          </MessageBubble>
          {message.reactions.length > 0 && (
            <MessageReactions message={message} onPress={() => openSheet('reactions')} />
          )}
        </View>
      </SwipeableMessage>
      {entry?.errorCode && <SendFailure message={message} errorCode={entry.errorCode} />}
      {hasSeenLabel && <SeenLabel message={message} />}
    </View>
  );
});

const styles = StyleSheet.create({
  inGroup: { paddingBottom: 3 },
  lastInGroup: { paddingBottom: 10 },
  incomingRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, paddingHorizontal: 12 },
  outgoingRow: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: 12 },
  incomingColumn: { maxWidth: '82%', flexShrink: 1, alignItems: 'flex-start' },
  outgoingColumn: { maxWidth: '82%', flexShrink: 1, alignItems: 'flex-end' },
});
