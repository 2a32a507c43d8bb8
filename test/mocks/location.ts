import { createPermissionRequestMock } from './permissions';

export const Accuracy = { High: 4 };
export const getForegroundPermissionsAsync = createPermissionRequestMock();
export const requestForegroundPermissionsAsync = createPermissionRequestMock();
export const getCurrentPositionAsync = jest.fn();
