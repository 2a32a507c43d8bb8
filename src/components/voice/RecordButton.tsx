import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionNote } from '@/components/ui/PermissionNote';
import { Sheet } from '@/components/ui/Sheet';
import { SHADOWS } from '@/constants/theme';
import type { Permission } from '@/hooks/media/usePermission';
import type { RecordGesture } from '@/hooks/voice/useRecordGesture';
import type { VoiceRecorder } from '@/hooks/voice/useVoiceRecorder';
import { showToast } from '@/store/toast';

const ICON_SIZE = 27;

interface RecordButtonProps {
  recorder: VoiceRecorder;
  gesture: RecordGesture;
  permission: Permission;
}

export function RecordButton({ recorder, gesture, permission }: RecordButtonProps) {
  const { t } = useTranslation();
  const [isNoteOpen, setIsNoteOpen] = useState(false);

  async function handlePermissionRequest(): Promise<void> {
    if (await permission.requestPermission()) showToast(t('voice.tooShort'));
    else setIsNoteOpen(true);
  }

  function startLockedRecording(): void {
    recorder.startRecording();
    recorder.lockRecording();
  }

  if (!permission.isGranted) {
    return (
      <>
        <IconButton
          icon={permission.isDenied ? 'mic-off-outline' : 'mic-outline'}
          iconSize={ICON_SIZE}
          tone={permission.isDenied ? 'secondary' : 'accent'}
          accessibilityLabel={t('voice.record')}
          onPress={handlePermissionRequest}
        />
        <Sheet
          isOpen={isNoteOpen}
          onClose={() => setIsNoteOpen(false)}
          title={t('voice.permissionTitle')}
        >
          <PermissionNote
            icon="mic-off-outline"
            text={t('voice.permissionDenied')}
            className="mx-4"
          />
        </Sheet>
      </>
    );
  }
  return (
    <View
      accessible
      role="button"
      testID="record-button"
      aria-label={t('voice.record')}
      accessibilityHint={t('voice.recordHint')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={startLockedRecording}
      pointerEvents="box-only"
      className="size-11 items-center justify-center"
      {...gesture.responderProps}
    >
      <View className={recorder.session ? 'opacity-0' : 'opacity-100'}>
        <Icon name="mic-outline" size={ICON_SIZE} tone="accent" />
      </View>
      {recorder.session && <HeldMicrophone {...gesture} />}
    </View>
  );
}

/** The enlarged microphone that follows the finger, under the lock that it can slide to. */
function HeldMicrophone({ cancelDistance, lockDistance }: RecordGesture) {
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -cancelDistance.get() }, { translateY: -lockDistance.get() }],
  }));

  return (
    <>
      <View
        className="absolute bottom-16 items-center gap-1 rounded-full bg-bubble-incoming px-2.5 py-3"
        style={{ boxShadow: SHADOWS.floating }}
      >
        <Icon name="lock-open-outline" size={19} tone="secondary" />
        <Icon name="chevron-up" size={17} tone="secondary" />
      </View>
      <Animated.View style={[styles.microphone, followStyle]}>
        <Animated.View entering={ZoomIn.duration(120)}>
          <View className="size-14 items-center justify-center rounded-full bg-accent-fill">
            <Icon name="mic" size={ICON_SIZE} tone="onFill" />
          </View>
        </Animated.View>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ microphone: { position: 'absolute', right: 0 } });
