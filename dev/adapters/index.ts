import { Platform } from 'react-native';

import type { Adapters } from '@/adapters';
import { unavailableBilling } from '@/adapters/billing';

import { devBilling } from '../TestPaymentSheet';
import { browserFiles } from './browserFiles';
import { browserMaps } from './browserMaps';
import { browserNetwork } from './browserNetwork';
import { browserNotificationDisplay } from './browserNotificationDisplay';
import { browserSessionStorage } from './browserSessionStorage';
import { createBrowserVideoCapture } from './browserVideoCapture';
import { consoleCrashReporter } from './consoleCrashReporter';
import { createFakePushGateway } from './fakePushGateway';

function createBrowserAdapters(): Adapters {
  // Set `localStorage['kinloop.billing'] = 'unavailable'` to preview the release app's store.
  const hasBilling = localStorage.getItem('kinloop.billing') !== 'unavailable';
  return {
    billing: hasBilling ? devBilling : unavailableBilling,
    crashReporter: consoleCrashReporter,
    createPushGateway: createFakePushGateway,
    files: browserFiles,
    maps: browserMaps,
    network: browserNetwork,
    notificationDisplay: browserNotificationDisplay,
    sessionStorage: browserSessionStorage,
    videoCapture: createBrowserVideoCapture(),
  };
}

function createPhoneAdapters(): Adapters {
  // Some native modules throw when a browser evaluates them, so they load only on a phone.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const native: typeof import('@/adapters/native') = require('@/adapters/native');
  return {
    ...native.createNativeAdapters(),
    billing: devBilling,
    crashReporter: consoleCrashReporter,
    createPushGateway: createFakePushGateway,
  };
}

export function createDevAdapters(): Adapters {
  return Platform.OS === 'web' ? createBrowserAdapters() : createPhoneAdapters();
}
