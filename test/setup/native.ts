import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { AppState, ScrollView, View } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Metro bundles the source, whose gesture callbacks Babel turns into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-audio', () => require('../mocks/audio'));
jest.mock('expo-camera', () => require('../mocks/camera'));
jest.mock('expo-document-picker', () => require('../mocks/pickers'));
jest.mock('expo-image-picker', () => require('../mocks/pickers'));
jest.mock('expo-image-manipulator', () => require('../mocks/imageManipulator'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: () => {} }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true }]),
}));
jest.mock('expo-location', () => require('../mocks/location'));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-push-token' })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-video', () => require('../mocks/video'));
jest.mock('react-native-maps', () => require('../mocks/maps'));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

configure({ asyncUtilTimeout: 15_000 });

// Real sockets update the stores at any time, outside act(), which React would report each time.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

AppState.currentState = 'active';

// LegendList renders rows only after it has measured its scroll view, and then each row.
const SCROLL_VIEW_SIZE = [390, 2000];
const ROW_SIZE = [390, 60];
ScrollView.prototype.measure = (callback) => callback(0, 0, ...SCROLL_VIEW_SIZE, 0, 0);
View.prototype.measure = (callback) => callback(0, 0, ...ROW_SIZE, 0, 0);
