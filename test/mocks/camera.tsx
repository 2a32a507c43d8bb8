import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createPermissionRequestMock, GRANTED_PERMISSION } from './permissions';

export const Camera = {
  getCameraPermissionsAsync: createPermissionRequestMock(),
  requestCameraPermissionsAsync: createPermissionRequestMock(),
  getMicrophonePermissionsAsync: createPermissionRequestMock(),
  requestMicrophonePermissionsAsync: createPermissionRequestMock(),
};

export const useCameraPermissions = jest.fn(() => [
  GRANTED_PERMISSION,
  Camera.requestCameraPermissionsAsync,
  Camera.getCameraPermissionsAsync,
]);

export const useMicrophonePermissions = jest.fn(() => [
  GRANTED_PERMISSION,
  Camera.requestMicrophonePermissionsAsync,
  Camera.getMicrophonePermissionsAsync,
]);

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: 'file:///cache/photo.jpg', width: 1080, height: 1920 }),
    recordAsync: async () => ({ uri: 'file:///cache/video.mp4' }),
    stopRecording: jest.fn(),
  }));
  return <View {...props} />;
}
