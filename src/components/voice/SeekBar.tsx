import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useVoicePlayback } from '@/hooks/voice/useVoicePlayback';
import { formatDuration } from '@/utils/duration';
import { clampNumber } from '@/utils/numbers';
import { resampleLevels } from '@/utils/waveform';

import { BAR_PITCH, Waveform } from './Waveform';

const INITIAL_WIDTH = 150;
const STEP_SECONDS = 5;
// Less than the distance that starts a swipe to reply.
const DRAG_ACTIVATION_DISTANCE = 4;
const MAX_TAP_MS = 300;
const TOUCH_MARGIN = { vertical: 10 };

interface SeekBarProps {
  noteId: string;
  waveform: number[];
  durationSeconds: number;
  isOnFill?: boolean;
}

/** The waveform of a note. A tap seeks, and so does a drag once the note is playing or paused. */
export function SeekBar({ noteId, waveform, durationSeconds, isOnFill = false }: SeekBarProps) {
  const { t } = useTranslation();
  const { player, isActive, positionSeconds } = useVoicePlayback(noteId);
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [draggedX, setDraggedX] = useState<number | null>(null);

  function seekTo(seconds: number): void {
    player.seekNote(noteId, clampNumber(seconds, 0, durationSeconds));
  }

  function seekToX({ x }: { x: number }): void {
    seekTo((x / width) * durationSeconds);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    seekTo(positionSeconds + (nativeEvent.actionName === 'increment' ? 1 : -1) * STEP_SECONDS);
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .hitSlop(TOUCH_MARGIN)
    .maxDuration(MAX_TAP_MS)
    .onStart(seekToX);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(isActive)
    .hitSlop(TOUCH_MARGIN)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setDraggedX(x))
    .onEnd(seekToX)
    .onFinalize(() => setDraggedX(null));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={Math.min(Math.floor(positionSeconds), durationSeconds)}
        aria-valuetext={t('voice.positionValue', {
          position: formatDuration(positionSeconds),
          duration: formatDuration(durationSeconds),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || INITIAL_WIDTH)}
      >
        <Waveform
          levels={resampleLevels(waveform, Math.floor(width / BAR_PITCH))}
          progress={draggedX === null ? positionSeconds / durationSeconds : draggedX / width}
          variant={isOnFill ? 'onFill' : 'accent'}
        />
      </View>
    </GestureDetector>
  );
}
