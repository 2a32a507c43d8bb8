import type { PushPayload, PushToken } from '@/services/notifications';

export type PushHandler = (payload: PushPayload) => Promise<void>;

/** One signed-in account's connection to the operating system's push service. */
export interface PushGateway {
  /** Needs no notification permission, and shows no prompt. */
  getToken(): Promise<PushToken>;
  /** Starts delivery to `token`. */
  register(token: PushToken): Promise<void>;
  /** Stops delivery to this device. The server deletes its copy of the token with the session. */
  unregister(): Promise<void>;
  onReceive(handler: PushHandler): () => void;
  onTokenChange(handler: (token: PushToken) => void): () => void;
}

/** `saveToken` stores a token on the server, for the signed-in account. */
export type PushGatewayFactory = (saveToken: (token: PushToken) => Promise<void>) => PushGateway;
