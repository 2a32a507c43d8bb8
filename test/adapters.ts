import type { Adapters } from '@/adapters';
import { nativeMaps } from '@/adapters/nativeMaps';
import type { NetworkMonitor, NetworkType } from '@/adapters/network';
import type { SessionStorage, StoredSession } from '@/adapters/sessionStorage';
import { nativeVideoCapture } from '@/adapters/videoCapture';

import { createFakeBilling } from './fakeBilling';
import { FakeFiles } from './fakeFiles';
import { FakeNotificationDisplay, FakePushDevice } from './fakeNotifications';

export class FakeNetwork implements NetworkMonitor {
  private listeners = new Set<(type: NetworkType) => void>();

  constructor(private type: NetworkType = 'wifi') {}

  subscribeToNetworkType(listener: (type: NetworkType) => void) {
    this.listeners.add(listener);
    listener(this.type);
    return () => void this.listeners.delete(listener);
  }

  setNetworkType(type: NetworkType) {
    this.type = type;
    this.listeners.forEach((listener) => listener(type));
  }
}

export class FakeSessionStorage implements SessionStorage {
  signedOutTokens: string[] = [];

  constructor(public session: StoredSession | null = null) {}

  readSession = async () => this.session;
  writeSession = async (session: StoredSession) => void (this.session = session);
  removeSession = async () => void (this.session = null);
  readSignedOutTokens = async () => this.signedOutTokens;
  writeSignedOutTokens = async (tokens: string[]) => void (this.signedOutTokens = tokens);
}

export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
  return {
    billing: createFakeBilling(),
    crashReporter: { startReporting: jest.fn(), setUserId: jest.fn(), recordCrash: jest.fn() },
    createPushGateway: new FakePushDevice().createGateway,
    files: new FakeFiles(),
    maps: { ...nativeMaps, prepareTiles: async () => 'file:///map-tiles' },
    network: new FakeNetwork(),
    notificationDisplay: new FakeNotificationDisplay(),
    sessionStorage: new FakeSessionStorage(),
    videoCapture: nativeVideoCapture,
    ...overrides,
  };
}
