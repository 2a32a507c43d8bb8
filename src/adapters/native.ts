import type { Adapters } from '.';
import { nativeCrashReporter } from './crashReporter';
import { nativeFiles } from './nativeFiles';
import { nativeNetwork } from './network';
import { nativeSessionStorage } from './sessionStorage';

export function createNativeAdapters(): Adapters {
  return {
    crashReporter: nativeCrashReporter,
    files: nativeFiles,
    network: nativeNetwork,
    sessionStorage: nativeSessionStorage,
  };
}
