import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { FileSystem } from './files';
import type { Maps } from './maps';
import type { NetworkMonitor } from './network';
import type { SessionStorage } from './sessionStorage';
import type { VideoCapture } from './videoCapture';

/** The device features that an entry point hands to the app. */
export interface Adapters {
  billing: Billing;
  crashReporter: CrashReporter;
  files: FileSystem;
  maps: Maps;
  network: NetworkMonitor;
  sessionStorage: SessionStorage;
  videoCapture: VideoCapture;
}
