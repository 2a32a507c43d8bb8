import { clsx } from 'clsx';
import type { CameraMode } from 'expo-camera';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

const HOLD_DELAY_MS = 300;

interface ShutterProps {
  mode: CameraMode;
  isRecording: boolean;
  isDisabled: boolean;
  onPress: () => void;
  onHold: () => void;
  onRelease: () => void;
}

export function Shutter({
  mode,
  isRecording,
  isDisabled,
  onPress,
  onHold,
  onRelease,
}: ShutterProps) {
  const { t } = useTranslation();
  const idleLabel = t(mode === 'picture' ? 'stories.takePhoto' : 'stories.startRecording');
  return (
    <Pressable
      role="button"
      aria-label={isRecording ? t('stories.stopRecording') : idleLabel}
      disabled={isDisabled}
      onPress={onPress}
      delayLongPress={HOLD_DELAY_MS}
      onLongPress={onHold}
      onPressOut={onRelease}
      className={clsx(
        'size-20 items-center justify-center rounded-full border-4 active:opacity-70',
        isDisabled ? 'border-media-track' : 'border-on-media',
      )}
    >
      {!isDisabled && (
        <View
          className={clsx(
            isRecording ? 'size-8 rounded-lg' : 'size-16 rounded-full',
            mode === 'picture' ? 'bg-on-media' : 'bg-danger-fill',
          )}
        />
      )}
    </Pressable>
  );
}
