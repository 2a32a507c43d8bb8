import type { Adapters } from '.';
import { nativeCrashReporter } from './crashReporter';
import { createNativeFiles } from './nativeFiles';
import { nativeNetwork } from './network';
import { nativeSessionStorage } from './sessionStorage';
import { nativeVideoCapture } from './videoCapture';

export function createNativeAdapters(): Adapters {
  return {
    crashReporter: nativeCrashReporter,
    files: createNativeFiles(),
    network: nativeNetwork,
    sessionStorage: nativeSessionStorage,
    videoCapture: nativeVideoCapture,
  };
}
