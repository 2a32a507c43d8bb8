import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import type { RecordingSession } from '@/store/recordingSession';
import { formatDuration } from '@/utils/duration';

import { BAR_PITCH, Waveform } from './Waveform';

/** The timer and the live level. It keeps the screen on, since locking it ends the recording. */
export function RecordingStatus({ session }: { session: RecordingSession }) {
  const { t } = useTranslation();
  const { durationMs, levels } = useStore(session.meter);
  const [barCount, setBarCount] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const duration = formatDuration(durationMs / 1000);
  const recentLevels = Array.from(
    { length: barCount },
    (_, index) => levels[levels.length - barCount + index] ?? 0,
  );
  return (
    <View
      accessible
      role="timer"
      aria-label={t('common.labelWithValue', { label: t('voice.recording'), value: duration })}
      className="flex-1 flex-row items-center gap-2"
    >
      <View className="size-2.5 rounded-full bg-danger" />
      <Text
        weight="medium"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {duration}
      </Text>
      <View
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent }) =>
          setBarCount(Math.floor(nativeEvent.layout.width / BAR_PITCH))
        }
      >
        <Waveform levels={recentLevels} progress={1} />
      </View>
    </View>
  );
}
