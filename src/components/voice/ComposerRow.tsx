import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';
import { useConversationView } from '@/hooks/conversation/useConversationView';
import { usePermission } from '@/hooks/media/usePermission';
import {
  CANCEL_DISTANCE,
  useRecordGesture,
  type RecordGesture,
} from '@/hooks/voice/useRecordGesture';
import { useVoiceDraft } from '@/hooks/voice/useVoiceDraft';
import type { VoiceRecorder } from '@/hooks/voice/useVoiceRecorder';

import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';
import { VoiceBar } from './VoiceBar';
import { VoiceDraftPreview } from './VoiceDraftPreview';

interface ComposerRowProps {
  recorder: VoiceRecorder;
  /** Replaces the microphone while there is text to send. */
  sendButton: ReactNode;
  /** The text controls. A recording covers them and leaves the keyboard as it is. */
  children: ReactNode;
}

/** The composer's row of controls, with the microphone and each state of a voice recording. */
export function ComposerRow({ recorder, sendButton, children }: ComposerRowProps) {
  const { t } = useTranslation();
  const { conversationId } = useConversationView();
  const { session, isLocked, finishRecording } = recorder;
  const gesture = useRecordGesture(recorder);
  // The microphone mounts again after each sent text, and must not wait for another read.
  const permission = usePermission('microphone');
  const { draft, sendDraft, discardDraft } = useVoiceDraft(conversationId);
  const isHeld = session !== null && !isLocked;
  const isCovered = session !== null || draft !== undefined;
  const hasMicrophone = isHeld || (!isCovered && !sendButton);

  return (
    <View className="flex-row items-end gap-1 px-1.5 py-1.5">
      <View aria-hidden={isCovered} className="flex-1 flex-row items-end gap-1">
        {children}
      </View>
      {isHeld && (
        <View className="absolute inset-0 flex-row items-center gap-3 bg-surface pl-5 pr-[76px]">
          <RecordingStatus session={session} />
          <CancelHint {...gesture} />
        </View>
      )}
      {hasMicrophone && (
        <RecordButton recorder={recorder} gesture={gesture} permission={permission} />
      )}
      {!isCovered && sendButton}
      {session && isLocked && !draft && (
        <VoiceBar
          onDiscard={() => finishRecording('discard')}
          onSend={() => finishRecording('send')}
        >
          <View className="flex-1 flex-row pl-3.5">
            <RecordingStatus session={session} />
          </View>
          <IconButton
            icon="stop-circle-outline"
            tone="danger"
            accessibilityLabel={t('voice.stop')}
            onPress={() => finishRecording('keep')}
          />
        </VoiceBar>
      )}
      {draft && (
        <VoiceBar onDiscard={discardDraft} onSend={sendDraft}>
          <VoiceDraftPreview draft={draft} />
        </VoiceBar>
      )}
    </View>
  );
}

function CancelHint({ cancelDistance }: RecordGesture) {
  const { t } = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: 1 - cancelDistance.get() / CANCEL_DISTANCE,
  }));

  return (
    <Animated.View style={fadeStyle}>
      <View className="flex-row items-center">
        <Icon name="chevron-back" size={16} tone="secondary" />
        <Text
          variant="label"
          weight="regular"
          tone="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t('voice.slideToCancel')}
        </Text>
      </View>
    </Animated.View>
  );
}
