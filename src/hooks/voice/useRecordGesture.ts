import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { triggerHaptic } from '@/utils/haptics';
import { clampNumber } from '@/utils/numbers';

import type { VoiceRecorder } from './useVoiceRecorder';

export const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 64;
const MAX_TAP_MS = 300;

/** Hold to record and release to send; slide left to cancel; slide up, or just tap, to lock. */
export function useRecordGesture({
  startRecording,
  lockRecording,
  finishRecording,
}: VoiceRecorder) {
  const touchStartRef = useRef<{ pageX: number; pageY: number; timestamp: number } | null>(null);
  const cancelDistance = useSharedValue(0);
  const lockDistance = useSharedValue(0);

  function endGesture(action: () => unknown): void {
    if (!touchStartRef.current) return;
    touchStartRef.current = null;
    cancelDistance.set(0);
    lockDistance.set(0);
    action();
  }

  function handleGrant({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    touchStartRef.current = { pageX, pageY, timestamp };
    startRecording();
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const start = touchStartRef.current;
    if (!start) return;
    const leftDistance = start.pageX - nativeEvent.pageX;
    const upDistance = start.pageY - nativeEvent.pageY;
    cancelDistance.set(clampNumber(leftDistance, 0, CANCEL_DISTANCE));
    lockDistance.set(clampNumber(upDistance, 0, LOCK_DISTANCE));
    if (leftDistance < CANCEL_DISTANCE && upDistance < LOCK_DISTANCE) return;
    triggerHaptic('selection');
    endGesture(upDistance >= LOCK_DISTANCE ? lockRecording : () => finishRecording('discard'));
  }

  function handleRelease(event: GestureResponderEvent): void {
    // A tap puts Send under the finger, which must not receive the same touch.
    event.preventDefault();
    const isTap =
      event.nativeEvent.timestamp - (touchStartRef.current?.timestamp ?? 0) < MAX_TAP_MS;
    endGesture(isTap ? lockRecording : () => finishRecording('send'));
  }

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    // The system takes the touch away for an incoming call.
    onResponderTerminate: () => endGesture(() => finishRecording('keep')),
  };
  return { responderProps, cancelDistance, lockDistance };
}

export type RecordGesture = ReturnType<typeof useRecordGesture>;
