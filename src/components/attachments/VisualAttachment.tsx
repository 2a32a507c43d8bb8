import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { describeDownload } from '@/components/media/describeDownload';
import { LocalImage } from '@/components/media/LocalImage';
import { MediaBadge } from '@/components/media/MediaBadge';
import { MediaImage } from '@/components/media/MediaImage';
import { TransferButton } from '@/components/media/TransferButton';
import { VideoPoster } from '@/components/media/VideoPoster';
import { useAttachmentUpload } from '@/hooks/attachments/useAttachmentUpload';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Attachment, Media } from '@/services/media';
import type { OutboxEntry } from '@/sync/outboxEntry';
import { calculateAttachmentSize } from '@/utils/attachmentLayout';
import { formatDuration } from '@/utils/duration';

import { describeUpload } from './describeUpload';

interface VisualAttachmentProps {
  media: Media;
  onPress: () => void;
  onLongPress?: () => void;
}

/** A photo or video in a bubble. Its size is known before any download. */
export function VisualAttachment({ media, onPress, onLongPress }: VisualAttachmentProps) {
  const { t } = useTranslation();
  const size = calculateAttachmentSize(media, useWindowDimensions().width);
  const control = describeDownload(media, useMediaFile(media));
  const isVideo = media.kind === 'video';
  const duration = formatDuration(media.durationSec ?? 0);

  return (
    <View className="overflow-hidden rounded-md bg-skeleton" style={size}>
      <Pressable
        role="button"
        aria-label={
          isVideo
            ? t('media.playVideo', { duration })
            : t('media.open', { name: t('media.kindNames.image') })
        }
        onPress={onPress}
        onLongPress={onLongPress}
        className="flex-1 items-center justify-center active:opacity-80"
      >
        <MediaImage media={media} />
        {isVideo && !control && <MediaBadge icon="play" label={duration} />}
      </Pressable>
      {control && <TransferButton control={control} />}
    </View>
  );
}

interface PendingVisualAttachmentProps {
  entry: OutboxEntry;
  attachment: Attachment;
}

export function PendingVisualAttachment({ entry, attachment }: PendingVisualAttachmentProps) {
  const size = calculateAttachmentSize(attachment, useWindowDimensions().width);
  const uri = useAccountScope().attachments.getAttachmentUri(attachment);
  const upload = useAttachmentUpload(entry);
  const isVideo = attachment.kind === 'video';

  return (
    <View className="overflow-hidden rounded-md bg-muted-fill" style={size}>
      {uri && !isVideo && <LocalImage uri={uri} />}
      {/* A phone has few video decoders, so queued videos get none. */}
      {uri && isVideo && upload.status === 'uploading' && <DeferredVideoPoster uri={uri} />}
      <TransferButton control={describeUpload(attachment, upload)} />
    </View>
  );
}

/** Mounts after a voice recording, which iOS would end: a new video view sets the audio session. */
function DeferredVideoPoster({ uri }: { uri: string }) {
  const isRecording = useStore(useAccountScope().voice.recording, ({ isActive }) => isActive);
  const [isMounted, setIsMounted] = useState(!isRecording);
  if (!isRecording && !isMounted) setIsMounted(true);
  return isMounted && <VideoPoster uri={uri} />;
}
