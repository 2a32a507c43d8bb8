import { CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PickerPermissionNote } from '@/components/media/PickerPermissionNote';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionNote } from '@/components/ui/PermissionNote';
import { MAX_STORY_VIDEO_SECONDS } from '@/constants/limits.generated';
import { useMediaPicker } from '@/hooks/media/useMediaPicker';
import { usePermission } from '@/hooks/media/usePermission';
import { useStoryCamera } from '@/hooks/stories/useStoryCamera';
import type { LocalMedia } from '@/services/media';
import { navigateBack } from '@/utils/navigation';

import { RecordingTime } from './RecordingTime';
import { Shutter } from './Shutter';

const CAMERA_MODES = ['picture', 'video'] as const;

export function StoryCamera({ onSelect }: { onSelect: (media: LocalMedia) => void }) {
  const { t } = useTranslation();
  const picker = useMediaPicker();
  const permission = usePermission('camera');
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  async function selectFirst(pendingMedia: Promise<LocalMedia[]>): Promise<void> {
    const [media] = await pendingMedia;
    if (media) onSelect(media);
  }

  const { cameraRef, mode, isRecording, microphone, ...camera } = useStoryCamera(
    (media) => void selectFirst(picker.prepareMedia([media], MAX_STORY_VIDEO_SECONDS)),
  );
  const requestPermission = useEffectEvent(permission.requestPermission);
  useEffect(() => void requestPermission(), []);

  // A mounted camera keeps running under a screen that a notification opens.
  const hasCamera = useIsFocused() && permission.isGranted && !hasCameraFailed;
  const isIdle = hasCamera && !isRecording;
  return (
    <>
      <View className="flex-1 overflow-hidden rounded-2xl bg-surface">
        {hasCamera && (
          <CameraView
            // Only a new view reports on both platforms when a new mode is ready.
            key={mode}
            ref={cameraRef}
            mode={mode}
            facing={isFrontFacing ? 'front' : 'back'}
            flash={isFlashOn ? 'on' : 'off'}
            enableTorch={isFlashOn && isRecording}
            mute={!microphone.isGranted}
            videoQuality="720p"
            onCameraReady={camera.handleCameraReady}
            onMountError={() => setHasCameraFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View className="flex-row items-center justify-between p-2">
          <IconButton
            icon="close"
            variant="onMedia"
            accessibilityLabel={t('common.close')}
            onPress={navigateBack}
          />
          {isRecording && <RecordingTime />}
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            variant="onMedia"
            accessibilityLabel={t(isFlashOn ? 'stories.turnFlashOff' : 'stories.turnFlashOn')}
            isDisabled={!hasCamera}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
        </View>
        <ScrollView
          className="flex-1"
          contentContainerClassName="grow justify-end"
          alwaysBounceVertical={false}
        >
          {(permission.isDenied || hasCameraFailed) && (
            <EmptyState
              artwork="camera"
              title={t('stories.noCameraTitle')}
              message={t('stories.noCameraMessage')}
            />
          )}
          <PickerPermissionNote
            isCameraDenied={permission.isDenied}
            isGalleryDenied={picker.isGalleryDenied}
            className="mx-4"
          />
          {mode === 'video' && microphone.isDenied && (
            <PermissionNote text={t('stories.microphoneDenied')} className="mx-4 mt-2" />
          )}
        </ScrollView>
        <View className="flex-row items-center justify-evenly py-5">
          <IconButton
            icon="images-outline"
            variant="onMedia"
            size="large"
            accessibilityLabel={t('stories.openGallery')}
            isLoading={picker.isPreparing}
            isDisabled={picker.isGalleryDenied || isRecording}
            onPress={() =>
              void selectFirst(
                picker.pickFromGallery({
                  kinds: ['image', 'video'],
                  maxVideoSeconds: MAX_STORY_VIDEO_SECONDS,
                }),
              )
            }
          />
          <Shutter
            mode={mode}
            isRecording={isRecording}
            isDisabled={!hasCamera}
            onPress={camera.handleShutterPress}
            onHold={camera.handleShutterHold}
            onRelease={camera.handleShutterRelease}
          />
          <IconButton
            icon="camera-reverse-outline"
            variant="onMedia"
            size="large"
            accessibilityLabel={t('stories.flipCamera')}
            isDisabled={!isIdle}
            onPress={() => setIsFrontFacing(!isFrontFacing)}
          />
        </View>
      </View>
      <View className="flex-row justify-center gap-2 py-3">
        {CAMERA_MODES.map((cameraMode) => (
          <Button
            key={cameraMode}
            label={t(`stories.modes.${cameraMode}`)}
            variant={cameraMode === mode ? 'inverse' : 'textSecondary'}
            size="pill"
            isDisabled={!isIdle}
            onPress={() => void camera.selectMode(cameraMode)}
          />
        ))}
      </View>
    </>
  );
}
