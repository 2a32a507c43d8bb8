/** expo-image-picker and expo-document-picker. Each picker is cancelled unless a test says otherwise. */
import { createPermissionRequestMock } from './permissions';

function createPickerMock() {
  return jest.fn(async () => ({ canceled: true, assets: null }));
}

export const getMediaLibraryPermissionsAsync = createPermissionRequestMock();
export const requestMediaLibraryPermissionsAsync = createPermissionRequestMock();
export const launchImageLibraryAsync = createPickerMock();
export const launchCameraAsync = createPickerMock();
export const getDocumentAsync = createPickerMock();
