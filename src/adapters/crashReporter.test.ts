import Constants from 'expo-constants';

import { nativeCrashReporter } from './crashReporter';

const USER_TEXT = 'Meet me\n    at the old mill';

const mockCrashlytics = {
  getCrashlytics: jest.fn(() => ({})),
  recordError: jest.fn(),
  setUserId: jest.fn(),
};
const firebaseHandler = jest.fn();

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => mockCrashlytics);

let globalHandler;

beforeEach(() => {
  Constants.expoConfig.extra.isFirebaseLinked = true;
  globalHandler = firebaseHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
});

test('a report has the class and the frames of the error, and not its message', () => {
  nativeCrashReporter.recordCrash(new TypeError(USER_TEXT));

  const [, error] = mockCrashlytics.recordError.mock.calls[0];
  expect(error.message).toBe('TypeError');
  expect(error.stack).toContain('crashReporter.test.ts');
  expect(error.stack).not.toMatch(/Meet me|old mill/);
});

test.each([new Error(USER_TEXT), USER_TEXT])('an uncaught %p is redacted', (thrownValue) => {
  nativeCrashReporter.startReporting();

  globalHandler(thrownValue, true);

  const [error, isFatal] = firebaseHandler.mock.calls[0];
  expect(error.message + error.stack).not.toMatch(/Meet me|old mill/);
  expect(isFatal).toBe(true);
});

test('a build without Firebase does not use the library', () => {
  Constants.expoConfig.extra.isFirebaseLinked = false;

  nativeCrashReporter.startReporting();
  nativeCrashReporter.setUserId('user-1');
  nativeCrashReporter.recordCrash(new Error());

  expect(mockCrashlytics.getCrashlytics).not.toHaveBeenCalled();
});
