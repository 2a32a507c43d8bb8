import { useEffect } from 'react';

import { MediaViewer, type ViewerItem } from '@/components/media/MediaViewer';
import { useMessages } from '@/hooks/chats/useMessages';
import { useConversationView, useViewState } from '@/hooks/conversation/useConversationView';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Media } from '@/services/media';
import type { Message } from '@/services/messages';
import { getSenderName } from '@/utils/messageText';
import { formatDayAndTime } from '@/utils/messageTime';

type VisualMessage = Message & { media: Media };

function isVisualMessage(message: Message): message is VisualMessage {
  return message.media?.kind === 'image' || message.media?.kind === 'video';
}

/** Shows the conversation's loaded photos and videos, starting with the one that was tapped. */
export function AttachmentViewer() {
  const messageId = useViewState(({ viewedAttachmentId }) => viewedAttachmentId);
  return messageId && <OpenAttachmentViewer messageId={messageId} />;
}

function OpenAttachmentViewer({ messageId }: { messageId: string }) {
  const { userId, chats } = useAccountScope();
  const { conversationId, viewStore } = useConversationView();
  const { messages } = useMessages(conversationId);
  const visualMessages = messages
    .filter(isVisualMessage)
    .filter(({ id, isCollapsed }) => !isCollapsed || id === messageId);
  const initialIndex = visualMessages.findIndex(({ id }) => id === messageId);

  // A message that is deleted meanwhile must not stay on screen.
  const isStale = initialIndex < 0;
  useEffect(() => {
    if (isStale) viewStore.setState({ viewedAttachmentId: null });
  }, [isStale, viewStore]);

  function createItem(message: VisualMessage): ViewerItem {
    return {
      media: message.media,
      caption: message.body,
      title: getSenderName(message, userId),
      subtitle: formatDayAndTime(message.createdAt, chats.getServerTime()),
    };
  }

  if (isStale) return null;
  return (
    <MediaViewer
      items={visualMessages.map(createItem)}
      initialIndex={initialIndex}
      onClose={() => viewStore.setState({ viewedAttachmentId: null })}
    />
  );
}
