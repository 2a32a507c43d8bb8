import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useAccountScope } from '@/hooks/useAccountScope';
import { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';
import type { Attachment } from '@/services/media';

import { describePlayback } from './describePlayback';
import { SeekBar } from './SeekBar';

export function VoiceDraftPreview({ draft }: { draft: Attachment }) {
  const { attachments } = useAccountScope();
  const playback = useVoicePlayback(draft.fileKey);
  const note = {
    noteId: draft.fileKey,
    uri: attachments.getAttachmentUri(draft),
    durationSeconds: draft.durationSec || 1,
  };
  const { icon, label, accessibilityLabel, onPress } = describePlayback(note, playback);

  return (
    <>
      <IconButton
        icon={icon}
        iconSize={20}
        accessibilityLabel={accessibilityLabel}
        onPress={() => onPress?.()}
      />
      <View className="flex-1">
        <SeekBar {...note} waveform={draft.waveform ?? []} />
      </View>
      <Text
        variant="footnote"
        tone="secondary"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="relative px-3"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {label}
      </Text>
    </>
  );
}
