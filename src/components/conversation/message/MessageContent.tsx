import { memo } from 'react';

import { FileContent, VisualContent } from '@/components/attachments/AttachmentContent';
import { LocationMessage } from '@/components/location/LocationMessage';
import { StickerMessage } from '@/components/stickers/StickerMessage';
import { VoiceMessage } from '@/components/voice/VoiceMessage';
import { isFrameless } from '@/utils/messageLayout';

import { LargeEmoji } from './LargeEmoji';
import { MessagePlaceholder } from './MessagePlaceholder';
import { MessageText } from './MessageText';
import type { MessageContentProps } from './types';

/** Selects the content for a message's kind. Each content draws its own time and caption. */
export const MessageContent = memo(function MessageContent(props: MessageContentProps) {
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
    case 'voice':
      return <VoiceMessage {...props} />;
    case 'location':
      return <LocationMessage {...props} />;
    case 'sticker':
      return <StickerMessage {...props} />;
    default:
      return <MessagePlaceholder {...props} />;
  }
});
