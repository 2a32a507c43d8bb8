import type { Adapters } from '.';
import { nativeCrashReporter } from './crashReporter';
import { nativeNetwork } from './network';
import { nativeSessionStorage } from './sessionStorage';

export function createNativeAdapters(): Adapters {
  return {
    crashReporter: nativeCrashReporter,
    network: nativeNetwork,
    sessionStorage: nativeSessionStorage,
  };
}
