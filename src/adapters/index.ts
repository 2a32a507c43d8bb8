import type { NetworkMonitor } from './network';
import type { SessionStorage } from './sessionStorage';

/** The device features that an entry point hands to the app. */
export interface Adapters {
  network: NetworkMonitor;
  sessionStorage: SessionStorage;
}
