import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { describeUpload } from '@/components/attachments/describeUpload';
import { MessageMeta } from '@/components/conversation/message/MessageMeta';
import { MessagePlaceholder } from '@/components/conversation/message/MessagePlaceholder';
import type { MessageContentProps } from '@/components/conversation/message/types';
import { describeDownload, type TransferControl } from '@/components/media/describeDownload';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useAttachmentUpload } from '@/hooks/attachments/useAttachmentUpload';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';
import type { Attachment, Media } from '@/services/media';
import type { OutboxEntry } from '@/sync/outboxEntry';

import { describePlayback } from './describePlayback';
import { SeekBar } from './SeekBar';
import { VoiceControlButton } from './VoiceControlButton';

export function VoiceMessage(props: MessageContentProps) {
  const { message, entry } = props;
  if (message.media) return <StoredVoiceNote {...props} media={message.media} />;
  if (entry?.attachment) {
    return <UnsentVoiceNote {...props} entry={entry} attachment={entry.attachment} />;
  }
  return <MessagePlaceholder {...props} />;
}

function StoredVoiceNote({ media, ...props }: MessageContentProps & { media: Media }) {
  const download = useMediaFile(media);
  return (
    <VoiceNote
      {...props}
      recording={media}
      uri={download.uri}
      transfer={describeDownload(media, download)}
    />
  );
}

function UnsentVoiceNote({
  attachment,
  ...props
}: MessageContentProps & { entry: OutboxEntry; attachment: Attachment }) {
  const { attachments } = useAccountScope();
  const upload = useAttachmentUpload(props.entry);
  return (
    <VoiceNote
      {...props}
      recording={attachment}
      uri={attachments.getAttachmentUri(attachment)}
      // While the note waits for the network, its sender can listen to it.
      transfer={upload.status === 'waiting' ? null : describeUpload(attachment, upload)}
    />
  );
}

interface VoiceNoteProps extends MessageContentProps {
  recording: Media | Attachment;
  uri: string | undefined;
  /** Replaces the play button. */
  transfer: TransferControl | null;
}

function VoiceNote({ recording, uri, transfer, ...props }: VoiceNoteProps) {
  const { t } = useTranslation();
  const { message, isOwn, onLongPress } = props;
  const playback = useVoicePlayback(message.id);
  const note = { noteId: message.id, uri, durationSeconds: recording.durationSec || 1 };
  const control = (!playback.isPlaying && transfer) || describePlayback(note, playback);
  const { rate } = playback;

  return (
    <View className="w-[264px] max-w-full flex-row items-center gap-1.5 py-1 pl-1">
      <VoiceControlButton control={control} isOnFill={isOwn} onLongPress={onLongPress} />
      <View className="flex-1 gap-1 pt-0.5">
        <SeekBar {...note} waveform={recording.waveform ?? []} isOnFill={isOwn} />
        <View className="flex-row items-center justify-between gap-1">
          <Text
            variant="micro"
            tone={isOwn ? 'onFillMuted' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="shrink"
          >
            {control.label}
          </Text>
          <MessageMeta {...props} />
        </View>
      </View>
      <Pressable
        role="button"
        aria-label={t('voice.changeRate', { rate })}
        onPress={() => playback.player.selectNextRate()}
        onLongPress={onLongPress}
        className="h-11 w-[46px] items-center justify-center pr-1 active:opacity-70"
      >
        <View
          className={clsx(
            'min-w-8 items-center rounded-full px-1.5 py-0.5',
            isOwn ? 'bg-accent-fill-deep' : 'bg-accent-tint',
          )}
        >
          <Text
            variant="caption"
            weight="semibold"
            tone={isOwn ? 'onFill' : 'accent'}
            maxFontSizeMultiplier={1}
          >
            {t('voice.rate', { rate })}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}
