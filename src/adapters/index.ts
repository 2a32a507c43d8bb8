import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { FileSystem } from './files';
import type { Maps } from './maps';
import type { NetworkMonitor } from './network';
import type { NotificationDisplay } from './notificationDisplay';
import type { PushGatewayFactory } from './pushGateway';
import type { SessionStorage } from './sessionStorage';
import type { VideoCapture } from './videoCapture';

/** The device features that an entry point hands to the app. */
export interface Adapters {
  billing: Billing;
  crashReporter: CrashReporter;
  createPushGateway: PushGatewayFactory;
  files: FileSystem;
  maps: Maps;
  network: NetworkMonitor;
  notificationDisplay: NotificationDisplay;
  sessionStorage: SessionStorage;
  videoCapture: VideoCapture;
}
