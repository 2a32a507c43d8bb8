import type { TransferControl } from '@/components/media/describeDownload';
import type { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';
import { i18n } from '@/locales';
import { formatDuration } from '@/utils/duration';

interface PlayableNote {
  noteId: string;
  uri: string | undefined;
  durationSeconds: number;
}

/** The play or pause control of a note, labelled with its position or else its duration. */
export function describePlayback(
  { noteId, uri, durationSeconds }: PlayableNote,
  { player, isPlaying, positionSeconds }: ReturnType<typeof useVoicePlayback>,
): TransferControl {
  const label = formatDuration(
    isPlaying || positionSeconds > 0 ? positionSeconds : durationSeconds,
  );
  if (isPlaying) {
    const accessibilityLabel = i18n.t('voice.pause');
    return { icon: 'pause', label, accessibilityLabel, onPress: () => player.pauseNote() };
  }
  return {
    icon: 'play',
    label,
    accessibilityLabel: i18n.t('voice.play', { duration: formatDuration(durationSeconds) }),
    onPress: uri ? () => void player.playNote(noteId, uri) : undefined,
  };
}
