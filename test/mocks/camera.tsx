import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createPermissionRequestMock } from './permissions';

export const Camera = {
  getCameraPermissionsAsync: createPermissionRequestMock(),
  requestCameraPermissionsAsync: createPermissionRequestMock(),
};

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: 'file:///cache/photo.jpg', width: 1080, height: 1920 }),
    recordAsync: async () => ({ uri: 'file:///cache/video.mp4' }),
    stopRecording: jest.fn(),
  }));
  return <View {...props} />;
}
