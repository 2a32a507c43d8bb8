import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { View } from 'react-native';

import { describeDownload } from '@/components/media/describeDownload';
import { Text } from '@/components/ui/Text';
import { describePlayback } from '@/components/voice/describePlayback';
import { SeekBar } from '@/components/voice/SeekBar';
import { VoiceControlButton } from '@/components/voice/VoiceControlButton';
import type { SharedMessage } from '@/hooks/groups/useSharedMedia';
import { useMediaFile } from '@/hooks/media/useMediaFile';
import { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';

export function SharedVoiceNote({ message: { id, media } }: { message: SharedMessage }) {
  const download = useMediaFile(media);
  const playback = useVoicePlayback(id);
  const note = { noteId: id, uri: download.uri, durationSeconds: media.durationSec || 1 };
  const control = describeDownload(media, download) ?? describePlayback(note, playback);

  const { player } = playback;
  useFocusEffect(useCallback(() => () => player.stopPlayback(id), [player, id]));

  return (
    <View className="flex-row items-center gap-2.5">
      <VoiceControlButton control={control} isOnFill={false} />
      <View className="flex-1">
        <SeekBar {...note} waveform={media.waveform ?? []} isOnFill={false} />
      </View>
      <Text variant="footnote" tone="secondary">
        {control.label}
      </Text>
    </View>
  );
}
