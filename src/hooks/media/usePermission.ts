import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';

import { useConnection } from '@/hooks/useAccountScope';

const PERMISSIONS = {
  camera: {
    read: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    read: () => getRecordingPermissionsAsync(),
    request: () => requestRecordingPermissionsAsync(),
  },
  photos: {
    read: () => ImagePicker.getMediaLibraryPermissionsAsync(),
    request: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
  },
  location: {
    read: () => Location.getForegroundPermissionsAsync(),
    request: () => Location.requestForegroundPermissionsAsync(),
  },
};

type PermissionName = keyof typeof PERMISSIONS;

export interface Permission {
  isGranted: boolean;
  /** Disable the action and show a `PermissionNote`. */
  isDenied: boolean;
  /** Shows the system's prompt if it is needed, and resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
}

/** Reads the permission again on each return to the app, since the user may have changed it. */
export function usePermission(name: PermissionName): Permission {
  const isForeground = useConnection((connection) => connection.isForeground);
  const [response, setResponse] = useState<PermissionResponse | null>(null);
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (isForeground) void PERMISSIONS[name].read().then(setResponse);
  }, [name, isForeground]);

  const isGranted = response?.granted === true;
  return {
    isGranted,
    isDenied: !isGranted && (wasRefused || response?.canAskAgain === false),
    async requestPermission() {
      const newResponse = await PERMISSIONS[name].request();
      setResponse(newResponse);
      setWasRefused(!newResponse.granted);
      return newResponse.granted;
    },
  };
}
