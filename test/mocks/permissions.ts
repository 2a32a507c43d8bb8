const GRANTED_PERMISSION = {
  status: 'granted',
  granted: true,
  canAskAgain: true,
  expires: 'never',
};

export function createPermissionRequestMock() {
  return jest.fn(async () => GRANTED_PERMISSION);
}
