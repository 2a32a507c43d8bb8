import { MediaViewer } from '@/components/media/MediaViewer';
import type { SharedMessage } from '@/hooks/groups/useSharedMedia';
import { useAccountScope } from '@/hooks/useAccountScope';

import { describeSharedMessage } from './describeSharedMessage';

interface SharedPhotoViewerProps {
  messages: SharedMessage[];
  /** The viewer is open while this names one of `messages`. */
  messageId: string | undefined;
  onClose: () => void;
}

export function SharedPhotoViewer({ messages, messageId, onClose }: SharedPhotoViewerProps) {
  const { userId } = useAccountScope();
  const index = messages.findIndex(({ id }) => id === messageId);
  if (index === -1) return null;

  const items = messages.map((message) => {
    const { name, date } = describeSharedMessage(message, userId);
    return { media: message.media, caption: message.body, title: name, subtitle: date };
  });
  return <MediaViewer items={items} initialIndex={index} onClose={onClose} />;
}
