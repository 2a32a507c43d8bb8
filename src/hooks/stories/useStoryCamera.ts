import type { CameraMode, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_STORY_VIDEO_SECONDS } from '@/constants/limits.generated';
import type { UnpreparedMedia } from '@/hooks/media/useMediaPicker';
import { usePermission } from '@/hooks/media/usePermission';
import { useAccountScope } from '@/hooks/useAccountScope';
import { showToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

/**
 * The shutter's logic. A camera cannot record in picture mode, so a hold switches the mode, and
 * the recording starts when the camera is ready again.
 */
export function useStoryCamera(onCapture: (media: UnpreparedMedia) => void) {
  const { t } = useTranslation();
  const { videoCapture } = useAccountScope().adapters;
  const microphone = usePermission('microphone');
  const cameraRef = useRef<CameraView>(null);
  const holdStateRef = useRef<'released' | 'waiting' | 'recording'>('released');
  const [mode, setMode] = useState<CameraMode>('picture');
  const [isReady, setIsReady] = useState(false);
  const [isRecording, setIsRecording] = useState(false);

  async function takePhoto(camera: CameraView): Promise<void> {
    try {
      const { uri, width, height } = await camera.takePictureAsync();
      onCapture({ kind: 'image', mime: 'image/jpeg', uri, width, height });
    } catch {
      showToast(t('stories.captureFailed'));
    }
  }

  async function recordVideo(camera: CameraView): Promise<void> {
    setIsRecording(true);
    triggerHaptic('medium');
    const video = await videoCapture.recordVideo(camera, MAX_STORY_VIDEO_SECONDS).catch(() => null);
    setIsRecording(false);
    if (video) onCapture({ kind: 'video', ...video });
    else showToast(t('stories.captureFailed'));
  }

  async function selectMode(newMode: CameraMode): Promise<void> {
    if (newMode === mode) return;
    if (newMode === 'video' && !microphone.isGranted) await microphone.requestPermission();
    setIsReady(false);
    setMode(newMode);
  }

  function startHeldRecording(): void {
    if (holdStateRef.current !== 'waiting' || !cameraRef.current) return;
    holdStateRef.current = 'recording';
    void recordVideo(cameraRef.current);
  }

  return {
    cameraRef,
    mode,
    isRecording,
    microphone,
    selectMode,
    handleCameraReady() {
      setIsReady(true);
      startHeldRecording();
    },
    handleShutterPress() {
      const camera = cameraRef.current;
      if (!camera || !isReady) return;
      if (isRecording) videoCapture.stopRecording(camera);
      else void (mode === 'picture' ? takePhoto(camera) : recordVideo(camera));
    },
    handleShutterHold() {
      holdStateRef.current = isRecording ? 'recording' : 'waiting';
      if (mode === 'picture') void selectMode('video');
      else if (isReady) startHeldRecording();
    },
    handleShutterRelease() {
      const camera = cameraRef.current;
      if (camera && holdStateRef.current === 'recording') videoCapture.stopRecording(camera);
      holdStateRef.current = 'released';
    },
  };
}
