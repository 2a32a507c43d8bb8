import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { PushGatewayFactory, PushHandler } from '@/adapters/pushGateway';
import { getEndpointId } from '@/sync/pushRegistration';

import { getApiUrl } from '../getApiUrl';

const RECONNECTION_DELAY_MS = 2000;

/** Receives the dev server's pushes on a WebSocket, in place of APNs and FCM, and logs them. */
export const createFakePushGateway: PushGatewayFactory = (saveToken) => {
  let handler: PushHandler | null = null;
  let socket: WebSocket | null = null;

  function connectSocket(token: string): void {
    if (!handler) return;
    socket = new WebSocket(`${getApiUrl().replace('http', 'ws')}/dev/pushes/${token}`);
    socket.onmessage = ({ data }) => {
      console.info('Push received:', data);
      void handler?.(JSON.parse(data));
    };
    socket.onclose = () => setTimeout(() => connectSocket(token), RECONNECTION_DELAY_MS);
  }

  return {
    getToken: async () => ({
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      token: `dev-${await getEndpointId(randomUUID)}`,
    }),
    async register(token) {
      await saveToken(token);
      console.info('Push token registered:', token.token);
      if (!socket) connectSocket(token.token);
    },
    unregister: async () => console.info('Push token unregistered'),
    onReceive(newHandler) {
      handler = newHandler;
      return () => {
        handler = null;
        socket?.close();
      };
    },
    onTokenChange: () => () => {},
  };
};
