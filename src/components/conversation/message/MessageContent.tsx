import { FileContent, VisualContent } from '@/components/attachments/AttachmentContent';
import { isFrameless } from '@/utils/messageLayout';

import { LargeEmoji } from './LargeEmoji';
import { MessagePlaceholder } from './MessagePlaceholder';
import { MessageText } from './MessageText';
import type { MessageContentProps } from './types';

/** Selects the content for a message's kind. Each content draws its own time and caption. */
export function MessageContent(props: MessageContentProps) {
  const { message } = props;
  if (message.deletedForAll) return <MessagePlaceholder {...props} />;

  switch (message.kind) {
    case 'text':
      if (!message.body) return <MessagePlaceholder {...props} />;
      return isFrameless(message) ? <LargeEmoji {...props} /> : <MessageText {...props} />;
    case 'image':
    case 'video':
      return <VisualContent {...props} />;
    case 'file':
      return <FileContent {...props} />;
    default:
      return <MessagePlaceholder {...props} />;
  }
}
