import type { Adapters } from '.';
import { unavailableBilling } from './billing';
import { nativeCrashReporter } from './crashReporter';
import { createNativeFiles } from './nativeFiles';
import { nativeMaps } from './nativeMaps';
import { createNativeNotificationDisplay } from './nativeNotificationDisplay';
import { createNativePushGateway } from './nativePushGateway';
import { nativeNetwork } from './network';
import { nativeSessionStorage } from './sessionStorage';
import { nativeVideoCapture } from './videoCapture';

export function createNativeAdapters(): Adapters {
  return {
    billing: unavailableBilling,
    crashReporter: nativeCrashReporter,
    createPushGateway: createNativePushGateway,
    files: createNativeFiles(),
    maps: nativeMaps,
    network: nativeNetwork,
    notificationDisplay: createNativeNotificationDisplay(),
    sessionStorage: nativeSessionStorage,
    videoCapture: nativeVideoCapture,
  };
}
