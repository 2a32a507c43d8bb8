import { View } from 'react-native';

import { MessageMeta } from '@/components/conversation/message/MessageMeta';
import { MessagePlaceholder } from '@/components/conversation/message/MessagePlaceholder';
import { MessageText } from '@/components/conversation/message/MessageText';
import type { MessageContentProps } from '@/components/conversation/message/types';
import { useConversationView } from '@/hooks/conversation/useConversationView';

import { FileAttachment, PendingFileAttachment } from './FileAttachment';
import { PendingVisualAttachment, VisualAttachment } from './VisualAttachment';

/** The content of a photo or video message. */
export function VisualContent(props: MessageContentProps) {
  const { message, entry, onLongPress } = props;
  const { viewStore } = useConversationView();

  if (!message.media && !entry?.attachment) return <MessagePlaceholder {...props} />;
  return (
    <View>
      {entry?.attachment && <PendingVisualAttachment entry={entry} attachment={entry.attachment} />}
      {message.media && (
        <VisualAttachment
          media={message.media}
          onPress={() => viewStore.setState({ viewedAttachmentId: message.id })}
          onLongPress={onLongPress}
        />
      )}
      {message.body ? <MessageText {...props} /> : <MessageMeta {...props} variant="overlay" />}
    </View>
  );
}

/** The content of a file message. */
export function FileContent(props: MessageContentProps) {
  const { message, entry, isOwn, onLongPress } = props;

  if (!message.media && !entry?.attachment) return <MessagePlaceholder {...props} />;
  return (
    <View>
      <View className="px-[9px] pt-1.5">
        {entry?.attachment && (
          <PendingFileAttachment
            entry={entry}
            attachment={entry.attachment}
            onLongPress={onLongPress}
          />
        )}
        {message.media && (
          <FileAttachment media={message.media} isOutgoing={isOwn} onLongPress={onLongPress} />
        )}
      </View>
      {message.body ? (
        <MessageText {...props} />
      ) : (
        <View className="self-end px-[9px] pb-1">
          <MessageMeta {...props} />
        </View>
      )}
    </View>
  );
}
