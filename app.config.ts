import type { ExpoConfig } from 'expo/config';

import { hasFirebaseServiceFiles, FIREBASE_SERVICE_FILES } from './firebase.config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.kinloop.mobile';
const ACCENT_COLOR = '#0066CC';
const STORE_BUILD_URL_NAMES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_TERMS_URL',
  'EXPO_PUBLIC_PRIVACY_URL',
  'EXPO_PUBLIC_SUPPORT_URL',
];

const cameraPermission = 'Kinloop uses the camera for the photos and videos that you share.';
const microphonePermission = 'Kinloop uses the microphone for your voice notes and videos.';
const photosPermission = 'Kinloop uses your library so that you can share photos and videos.';
const locationPermission = 'Kinloop uses your location only when you choose to send it in a chat.';

// Libraries merge these into the manifest for features that Kinloop does not use.
const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
].map((name) => `android.permission.${name}`);

const isStoreBuild = process.env.STORE_BUILD === 'true';

if (isStoreBuild) {
  if (!process.env.GOOGLE_MAPS_API_KEY) {
    throw new Error('STORE_BUILD=true requires GOOGLE_MAPS_API_KEY');
  }
  if (!hasFirebaseServiceFiles) {
    const fileNames = Object.values(FIREBASE_SERVICE_FILES).join(' and ');
    throw new Error(`STORE_BUILD=true requires the Firebase service files ${fileNames}`);
  }
  for (const name of STORE_BUILD_URL_NAMES) {
    if (!process.env[name]?.startsWith('https://')) {
      throw new Error(`STORE_BUILD=true requires ${name} to be an https:// URL`);
    }
  }
}

const firebasePlugins: Plugins = hasFirebaseServiceFiles
  ? [
      // `pod install` refuses Firebase's Swift packages together with static frameworks.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
    ]
  : [];

const permissionPlugins: Plugins = [
  ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
  ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
  ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: locationPermission,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-notifications',
    {
      icon: './assets/brand/notification-icon.png',
      color: ACCENT_COLOR,
      enableBackgroundRemoteNotifications: true,
    },
  ],
];

const config: ExpoConfig = {
  name: 'Kinloop',
  slug: 'kinloop',
  scheme: 'kinloop',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  extra: { isFirebaseLinked: hasFirebaseServiceFiles },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    googleServicesFile: hasFirebaseServiceFiles ? FIREBASE_SERVICE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build reaches Metro and the dev server over plain HTTP.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: !isStoreBuild },
      // A backup would copy the message cache and the outbox off the device.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    googleServicesFile: hasFirebaseServiceFiles ? FIREBASE_SERVICE_FILES.android : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // A backup would copy the message cache off the device.
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    ['expo-dev-client', { addGeneratedScheme: !isStoreBuild }],
    'expo-font',
    'expo-image',
    'expo-sharing',
    'expo-status-bar',
    'expo-video',
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B0B0D' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Notifee ships its core library in a local Maven repository, relative to android/app.
          extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'],
        },
        ios: hasFirebaseServiceFiles
          ? { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }
          : {},
      },
    ],
    // The Android map view crashes without a key in the manifest, even with only bundled tiles.
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY || 'unset' }],
    './plugins/with-backup-exclusion',
    './plugins/with-map-tiles',
    './plugins/with-storage-size',
    ...permissionPlugins,
    ...firebasePlugins,
  ],
};

export default config;
