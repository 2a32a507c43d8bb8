import type { Adapters } from '.';
import { nativeNetwork } from './network';
import { nativeSessionStorage } from './sessionStorage';

export function createNativeAdapters(): Adapters {
  return {
    network: nativeNetwork,
    sessionStorage: nativeSessionStorage,
  };
}
