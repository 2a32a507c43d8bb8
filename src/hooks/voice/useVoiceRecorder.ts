import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendMessage } from '@/hooks/conversation/useSendMessage';
import { useAccountScope, useConnection } from '@/hooks/useAccountScope';
import { RecordingSession, type RecordingEndReason } from '@/store/recordingSession';
import { showToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export type RecordingOutcome = 'send' | 'keep' | 'discard';

export interface VoiceRecorder {
  /** Null while nothing is being recorded. */
  session: RecordingSession | null;
  /** The recording continues without a finger on the button. */
  isLocked: boolean;
  startRecording: () => void;
  lockRecording: () => void;
  /** `keep` makes the recording the conversation's voice draft. */
  finishRecording: (outcome: RecordingOutcome) => Promise<void>;
}

/** Whatever ends a recording, other than the user's choice, keeps it as a draft. */
export function useVoiceRecorder(conversationId: string, hasComposer: boolean): VoiceRecorder {
  const { t } = useTranslation();
  const { attachments, voice } = useAccountScope();
  const navigation = useNavigation();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const sendMessage = useSendMessage(conversationId);
  const [session, setSession] = useState<RecordingSession | null>(null);
  const [isLocked, setIsLocked] = useState(false);
  // Touch events can arrive between two renders, so the handlers read these and not the state.
  const sessionRef = useRef<RecordingSession | null>(null);
  const finishingRef = useRef<Promise<void> | null>(null);

  async function saveRecording(stoppedSession: RecordingSession, outcome: RecordingOutcome) {
    const recording = await stoppedSession.stop();
    if (outcome === 'discard') return;
    if (!recording) return showToast(t('voice.recordingFailed'));
    if (!recording.durationSec) return showToast(t('voice.tooShort'));
    const attachment = await attachments.storeAttachment(recording);
    const isSent = outcome === 'send' && (await sendMessage({ kind: 'attachment', attachment }));
    if (!isSent) await voice.setDraft(conversationId, attachment);
  }

  async function finishRecording(outcome: RecordingOutcome): Promise<void> {
    if (!sessionRef.current) return;
    finishingRef.current ??= saveRecording(sessionRef.current, outcome)
      .catch(() => showToast(t('voice.recordingFailed')))
      .finally(() => {
        sessionRef.current = null;
        finishingRef.current = null;
        setSession(null);
      });
    await finishingRef.current;
  }

  function handleEnd(reason: RecordingEndReason): void {
    if (reason === 'limit') showToast(t('voice.limitReached'));
    triggerHaptic('error');
    void finishRecording('keep');
  }

  function startRecording(): void {
    if (sessionRef.current) return;
    voice.player.releasePlayer();
    // iOS suppresses haptics while it records.
    triggerHaptic('medium');
    sessionRef.current = new RecordingSession(recorder, handleEnd);
    sessionRef.current.start();
    setSession(sessionRef.current);
    setIsLocked(false);
  }

  const isForeground = useConnection((state) => state.isForeground);
  const isFocused = useIsFocused();
  const isVisible = isForeground && isFocused && hasComposer;
  const keepRecording = useEffectEvent(() => void finishRecording('keep'));
  useEffect(() => {
    if (!isVisible) keepRecording();
  }, [isVisible]);
  usePreventRemove(session !== null, ({ data }) => {
    void finishRecording('keep').then(() => navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (!session) return;
    voice.recording.setState({ isActive: true });
    return () => {
      session.stopSampling();
      voice.recording.setState({ isActive: false });
    };
  }, [session, voice]);

  // No other screen has a control for a playing note.
  useEffect(() => {
    if (isFocused) return () => voice.player.stopPlayback();
  }, [isFocused, voice]);

  return {
    session,
    isLocked,
    startRecording,
    lockRecording: () => setIsLocked(true),
    finishRecording,
  };
}
