import type { PushGateway } from '@/adapters/pushGateway';
import type { PushToken } from '@/services/notifications';
import type { RealtimeClient } from '@/services/realtime';

import { deviceStorage } from './storage';

const ENDPOINT_ID_KEY = 'pushEndpointId';

/** Returns the id of this installation, which stays the same across accounts. */
export async function getEndpointId(createId: () => string): Promise<string> {
  const storedId = await deviceStorage.readValue<string>(ENDPOINT_ID_KEY);
  if (storedId) return storedId;
  const endpointId = createId();
  await deviceStorage.writeValue(ENDPOINT_ID_KEY, endpointId);
  return endpointId;
}

/** Registers on each launch and token change. A failure is retried on the next connection. */
export function keepPushRegistered(gateway: PushGateway, realtime: RealtimeClient): () => void {
  let isRegistered = false;
  let isStopped = false;

  async function registerToken(changedToken?: PushToken): Promise<void> {
    try {
      const token = changedToken ?? (await gateway.getToken());
      // A late registration would take the device from the account that signed in next.
      if (isStopped) return;
      await gateway.register(token);
      isRegistered = true;
    } catch {
      isRegistered = false;
    }
  }

  const unsubscribeFromToken = gateway.onTokenChange((token) => void registerToken(token));
  const unsubscribeFromStatus = realtime.subscribeToStatus((status) => {
    if (status === 'connected' && !isRegistered) void registerToken();
  });
  return () => {
    isStopped = true;
    unsubscribeFromToken();
    unsubscribeFromStatus();
  };
}
