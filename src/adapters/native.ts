import type { Adapters } from '.';
import { unavailableBilling } from './billing';
import { nativeCrashReporter } from './crashReporter';
import { createNativeFiles } from './nativeFiles';
import { nativeMaps } from './nativeMaps';
import { nativeNetwork } from './network';
import { nativeSessionStorage } from './sessionStorage';
import { nativeVideoCapture } from './videoCapture';

export function createNativeAdapters(): Adapters {
  return {
    billing: unavailableBilling,
    crashReporter: nativeCrashReporter,
    files: createNativeFiles(),
    maps: nativeMaps,
    network: nativeNetwork,
    sessionStorage: nativeSessionStorage,
    videoCapture: nativeVideoCapture,
  };
}
